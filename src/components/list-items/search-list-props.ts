/** Each search replaces every mounted row, so the list's defaults would delay typing. */
export const SEARCH_LIST_PROPS = { windowSize: 3, maxToRenderPerBatch: 3 };
