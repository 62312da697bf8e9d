export const MAX_UNPACKED_BYTES = 1_000_000_000;
export const MAX_STOP_TIMES = 20_000_000;
export const MAX_LINE_BYTES = 1_000_000;

export const TOO_LARGE = 'it unpacks to more than the limit of 1 GB';
export const TOO_MANY_STOP_TIMES = 'the feed has more than the limit of 20 million stop times';
export const LINE_TOO_LONG = 'a line is longer than the limit of 1 MB';
