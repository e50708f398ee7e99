import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import BusFront from 'lucide-react-native/icons/bus-front';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ScanAction } from '../../services/api/api-types';
import type { ScanOutcome } from '../../services/scans/scan-result';
import type { FillName, Tone } from '../../themes/theme';

interface OutcomeAppearance {
  icon: LucideIcon;
  /** Colors the result card. */
  fillName: FillName;
  /** Colors the icon of a list row. */
  tone: Tone;
}

export const ACTION_ICONS: Record<ScanAction, LucideIcon> = {
  board: LogIn,
  drop: LogOut,
};

export const OUTCOME_APPEARANCES: Record<ScanOutcome, OutcomeAppearance> = {
  sending: { icon: CloudUpload, fillName: 'sending', tone: 'neutral' },
  success: { icon: Check, fillName: 'success', tone: 'success' },
  queued: { icon: CloudOff, fillName: 'queued', tone: 'warning' },
  otherBus: { icon: BusFront, fillName: 'otherBus', tone: 'info' },
  duplicate: { icon: Repeat, fillName: 'duplicate', tone: 'neutral' },
  unknownCard: { icon: X, fillName: 'rejected', tone: 'danger' },
  rejected: { icon: Ban, fillName: 'rejected', tone: 'danger' },
  unsaved: { icon: TriangleAlert, fillName: 'rejected', tone: 'danger' },
  undone: { icon: Undo2, fillName: 'sending', tone: 'neutral' },
};
