import { MAX_WATCHES, REMINDER_MAX_MIN, REMINDER_STEP_MIN } from '@noriba/contract';
import { Refusal } from '../../http';

export const UNKNOWN_WATCH = new Refusal(404, 'unknownWatch', {
  en: 'This watch could not be found.',
  ja: 'この通知設定は見つかりませんでした。',
});

export const UNKNOWN_TRAIN = new Refusal(404, 'unknownTrain', {
  en: 'This limited express does not run on that date. Please search again.',
  ja: 'この特急は、ご指定の日には運転されません。もう一度検索してください。',
});

export const NOT_ON_RUN = new Refusal(422, 'notOnRun', {
  en: 'This train does not take riders between those stations.',
  ja: 'この列車は、ご指定の区間ではご利用になれません。',
});

export const TRAIN_ARRIVED = new Refusal(422, 'trainArrived', {
  en: 'This train has already arrived.',
  ja: 'この列車はすでに到着しています。',
});

export const REMINDER_OUT_OF_RANGE = new Refusal(422, 'reminderOutOfRange', {
  en: `A reminder can be set from ${REMINDER_STEP_MIN} to ${REMINDER_MAX_MIN} minutes before departure, in steps of ${REMINDER_STEP_MIN}.`,
  ja: `リマインダーは、発車の${REMINDER_STEP_MIN}分前から${REMINDER_MAX_MIN}分前まで、${REMINDER_STEP_MIN}分単位で設定できます。`,
});

export const REMINDER_PASSED = new Refusal(422, 'reminderPassed', {
  en: 'Reminder time has passed.',
  ja: 'リマインダーの時刻を過ぎています。',
});

export const TOO_MANY_WATCHES = new Refusal(422, 'tooManyWatches', {
  en: `Up to ${MAX_WATCHES} watches; remove one first.`,
  ja: `通知を設定できる列車は${MAX_WATCHES}件までです。先に1件削除してください。`,
});
