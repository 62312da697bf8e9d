/** Why a poll gave no usable feed. The message is logged and shown, so it never holds the URL or a header. */
export class FeedFault extends Error {}
