export const FILL_PARENT = { width: 'match_parent', height: 'match_parent' };
export const WIDGET_RADIUS = 22;
