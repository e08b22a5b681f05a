import { useServiceMutation } from '../useServiceMutation';

export function useSetMembership(waypointId: string): (listId: string, isMember: boolean) => void {
  const selection = { waypointIds: [waypointId] };
  const { mutate } = useServiceMutation(
    ({ lists }, { listId, isMember }: { listId: string; isMember: boolean }) =>
      isMember ? lists.addMembers(listId, selection) : lists.removeMembers(listId, selection),
  );
  return (listId, isMember) => mutate({ listId, isMember });
}
