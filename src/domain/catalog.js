export const MATERIAL_NAMES = { water: 'Water', honey: 'Honey', sand: 'Sand', mercury: 'Mercury' };
export const MATERIAL_IDS = Object.keys(MATERIAL_NAMES);
export const DEFAULT_MATERIAL_ID = 'water';

export const CHIME_PACK_NAMES = { droplet: 'Droplet', marimba: 'Marimba', glass: 'Glass' };
export const CHIME_PACK_IDS = Object.keys(CHIME_PACK_NAMES);
export const DEFAULT_CHIME_PACK_ID = 'droplet';

/** There is one app icon per material. */
export const APP_ICON_IDS = [...MATERIAL_IDS];
export const DEFAULT_APP_ICON_ID = 'water';

/** The sounds in each chime pack: step change, step end warning and session finish. */
export const CUES = ['step', 'warning', 'finish'];
