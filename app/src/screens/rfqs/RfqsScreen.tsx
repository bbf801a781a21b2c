import { rfqStates, type RfqState } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useMember } from '../../context/MemberContext';
import { useAppSelector } from '../../hooks/useStore';
import { useSelection } from '../../navigation/pane';
import { Screen } from '../../navigation/Screen';
import { useListRfqsInfiniteQuery } from '../../services/rfqApi';
import { RfqCard } from './components/RfqCard';
import { useWording } from './wording';

type Filter = 'all' | 'unanswered' | 'awaitingOrder' | RfqState;

const customerFilters: Filter[] = ['all', ...rfqStates];
const staffFilters: Filter[] = ['all', 'unanswered', 'awaitingOrder', ...rfqStates];

function isState(filter: Filter): filter is RfqState {
  return rfqStates.includes(filter as RfqState);
}

export function RfqsScreen(): ReactElement {
  const { t, isStaff } = useWording();
  const { role } = useMember();
  const navigation = useNavigation();
  const selection = useSelection();
  const draftLines = useAppSelector(state => state.rfqDraft.lines.length);
  const [filter, setFilter] = useState<Filter>('all');
  const [mine, setMine] = useState(false);
  const rfqs = useListRfqsInfiniteQuery({
    query: {
      state: isState(filter) ? [filter] : [],
      scope: mine ? 'mine' : 'all',
      unanswered: filter === 'unanswered',
      awaitingOrder: filter === 'awaitingOrder',
    },
  });

  function labelOf(option: Filter): string {
    if (isState(option)) return t(`rfqs.states.${option}`);
    return t(option === 'all' ? 'common.all' : `rfqs.${option}`);
  }

  function showAll(): void {
    setFilter('all');
    setMine(false);
  }

  return (
    <Screen title={t(isStaff ? 'shell.tabs.rfqInbox' : 'shell.tabs.rfqs')}>
      {!isStaff && (
        <Button
          icon={draftLines > 0 ? 'pencil-outline' : 'plus'}
          label={draftLines > 0 ? t('rfqs.continueDraft', { count: draftLines }) : t('rfqs.new')}
          className="mx-4 mt-3"
          onPress={() => navigation.navigate('NewRfq')}
        />
      )}
      <ChipRow className="mt-1.5">
        {role === 'admin' && (
          <Chip
            icon="account-outline"
            label={t('rfqs.mine')}
            selected={mine}
            onPress={() => setMine(!mine)}
          />
        )}
        {(isStaff ? staffFilters : customerFilters).map(option => (
          <Chip
            key={option}
            label={labelOf(option)}
            selected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        query={rfqs}
        contentContainerClassName="grow p-4 pt-1.5"
        renderItem={rfq => (
          <RfqCard
            rfq={rfq}
            selected={rfq.id === selection.id}
            onPress={() => navigation.navigate('Rfq', { id: rfq.id })}
          />
        )}
        empty={
          filter === 'all' && !mine ? (
            <EmptyState
              icon="file-document-outline"
              title={t('rfqs.none')}
              hint={t(isStaff ? 'rfqs.noneHintStaff' : 'rfqs.noneHint')}
            />
          ) : (
            <EmptyState
              icon="filter-off-outline"
              title={t('rfqs.noneMatch')}
              actions={[{ label: t('rfqs.showAll'), onPress: showAll }]}
            />
          )
        }
      />
    </Screen>
  );
}
