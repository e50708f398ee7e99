import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LargeTitleHeader } from '../../components/headers/LargeTitleHeader';
import { FilterChips } from '../../components/inputs/FilterChips';
import { Screen } from '../../components/layout/Screen';
import { GroupedItem } from '../../components/list-items/GroupedItem';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useShareFile } from '../../hooks/useShareFile';
import type { LogEvent } from '../../services/logs/log-event';
import { createLogFile } from '../../services/logs/log-file';
import { ClearLogButton } from './ClearLogButton';
import { LogEventRow } from './LogEventRow';

type LogFilter = 'all' | LogEvent['kind'] | 'errors';

function matchesFilter({ kind, level }: LogEvent, filter: LogFilter): boolean {
  return filter === 'errors'
    ? level === 'error'
    : filter === 'all' || filter === kind;
}

export function LogsScreen(): ReactElement {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const scrollProps = useScrollProps();
  const [filter, setFilter] = useState<LogFilter>('all');
  const events = useFocusedSelector(state => state.logs.events);
  const visibleEvents = events.filter(event => matchesFilter(event, filter));
  const isLogEmpty = events.length === 0;

  const actions = (
    <>
      <IconButton
        variant="filled"
        icon={Share2}
        aria-label={t('logs.share')}
        isDisabled={visibleEvents.length === 0}
        onPress={() => shareFile(createLogFile(visibleEvents, new Date()))}
      />
      <ClearLogButton isDisabled={isLogEmpty} />
    </>
  );

  return (
    <Screen
      header={<LargeTitleHeader title={t('logs.title')} actions={actions} />}
      toolbar={
        <FilterChips
          aria-label={t('logs.filterLabel')}
          options={[
            {
              value: 'all',
              label: t('logs.filters.all', { eventCount: events.length }),
            },
            { value: 'api', label: t('logs.kinds.api') },
            { value: 'nfc', label: t('logs.kinds.nfc') },
            { value: 'errors', label: t('logs.filters.errors') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <FlatList
        {...scrollProps}
        key={filter}
        role="list"
        data={visibleEvents}
        keyExtractor={event => String(event.id)}
        renderItem={({ item, index }) => (
          <GroupedItem index={index} itemCount={visibleEvents.length}>
            <LogEventRow event={item} />
          </GroupedItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ScrollText}
            title={t(isLogEmpty ? 'logs.emptyTitle' : 'logs.noMatchTitle')}
            message={t(
              isLogEmpty ? 'logs.emptyMessage' : 'logs.noMatchMessage',
            )}
          />
        }
      />
    </Screen>
  );
}
