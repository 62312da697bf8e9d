import type { timetable as english } from '../en/timetable';

export const timetable: typeof english = {
  anotherStop: 'ほかの駅・バス停を探す',
  direction: '方面',
  weekday: '平日',
  holiday: '土休日',
  all: '全便',
  unmarked: '無印',
  destination: '{{place}}行き',
  next: '次の発車',
  noService: 'この曜日の運行はありません',
  noServiceHint: '曜日や方面を変えてお試しください。',
  noDirections: 'ここから発車する便はありません',
  noDirectionsHint: 'お近くの駅・バス停をお試しください。',
};
