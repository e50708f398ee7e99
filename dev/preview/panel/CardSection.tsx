import type { ReactElement } from 'react';
import {
  CARD_UIDS,
  DEFAULT_BUS_NUMBER,
  listLinkedStudents,
  OTHER_BUS_STUDENT,
} from '../../school';
import { UidForm } from './UidForm';
import type { SimulatorConnection } from './useSimulator';

interface SimulatedCard {
  label: string;
  uid: string;
  tone: 'success' | 'info' | 'warning' | 'danger';
}

const SPECIAL_CARDS: SimulatedCard[] = [
  { label: 'Other bus’s card', uid: OTHER_BUS_STUDENT.cardUid, tone: 'info' },
  { label: 'Unlinked card', uid: CARD_UIDS.unlinked, tone: 'warning' },
  { label: 'Retired card', uid: CARD_UIDS.retired, tone: 'danger' },
  { label: 'Unknown card', uid: CARD_UIDS.unknown, tone: 'danger' },
];

const LINKED_CARDS = listLinkedStudents().map<SimulatedCard>(student => ({
  label: student.fullName,
  uid: student.cardUid,
  tone: 'success',
}));

const FEATURED_LINKED_COUNT = 4;
const FEATURED_CARDS = [
  ...LINKED_CARDS.slice(0, FEATURED_LINKED_COUNT),
  ...SPECIAL_CARDS,
];
const REMAINING_CARDS = LINKED_CARDS.slice(FEATURED_LINKED_COUNT);

export function CardSection({
  state,
  runCommand,
}: SimulatorConnection): ReactElement {
  const idleMessage =
    state?.nfcStatus === 'reading'
      ? 'Open Scan to read cards'
      : 'NFC is not reading';

  function tapCard(uid: string): void {
    runCommand(simulator => simulator.tapCard(uid));
  }

  function renderCard({ label, uid, tone }: SimulatedCard): ReactElement {
    const isHeld = state?.heldCardUid === uid;
    return (
      <li key={uid} className={`card ${tone}`}>
        <button
          className="tile"
          aria-label={`Tap ${label}`}
          onClick={() => tapCard(uid)}
        >
          <strong>{label}</strong>
          <code>{uid}</code>
        </button>
        <button
          className="hold"
          aria-label={`Hold ${label}`}
          aria-pressed={isHeld}
          title="Leave the card on the reader"
          onClick={() =>
            runCommand(simulator =>
              isHeld ? simulator.releaseCard() : simulator.holdCard(uid),
            )
          }
        >
          Hold
        </button>
      </li>
    );
  }

  return (
    <section>
      <div className="row">
        <h2>Tap a card</h2>
        <p role="status" className={state?.isReading ? 'success' : undefined}>
          {state?.isReading ? 'The app is reading cards' : idleMessage}
        </p>
      </div>
      <ul className="cards">{FEATURED_CARDS.map(renderCard)}</ul>
      <UidForm onSubmit={tapCard} />
      <h3>More cards of bus {DEFAULT_BUS_NUMBER}</h3>
      <ul className="cards">{REMAINING_CARDS.map(renderCard)}</ul>
    </section>
  );
}
