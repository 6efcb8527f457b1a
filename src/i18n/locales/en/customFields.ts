export const customFields = {};
