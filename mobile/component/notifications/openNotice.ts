import type { Notice } from '@noriba/contract';
import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { StackRoutes } from '../types';

function go<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): NavigationAction {
  return CommonActions.navigate(name, params);
}

/** Where a notice leads. An incident on several lines opens on one of the rider's own. */
export function openNotice(
  { watchId, incidentId, lineIds = [] }: Pick<Notice, 'watchId' | 'incidentId' | 'lineIds'>,
  myLineIds: readonly string[],
): NavigationAction {
  if (watchId) return go('Watches', { watchId });
  const lineId = lineIds.find((id) => myLineIds.includes(id)) ?? lineIds.at(0);
  return lineId ? go('StatusDetail', { lineId, incidentId }) : go('Notices', undefined);
}
