import type { ReactElement } from 'react';

import { useWaypointListIds } from '../../hooks/lists/useLists';
import { useSetMembership } from '../../hooks/lists/useSetMembership';
import { QueryState } from '../ui/QueryState';
import { ListChoices } from './ListChoices';

interface MembershipChoicesProps {
  waypointId: string;
}

export function MembershipChoices({ waypointId }: MembershipChoicesProps): ReactElement {
  const setMembership = useSetMembership(waypointId);
  return (
    <QueryState query={useWaypointListIds(waypointId)}>
      {(listIds) => (
        <ListChoices
          checkedIds={listIds}
          canCreate
          onChoose={({ id }) => setMembership(id, !listIds.includes(id))}
        />
      )}
    </QueryState>
  );
}
