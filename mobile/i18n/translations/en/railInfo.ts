export const railInfo = {};
