// Gradients run from the surface down. `depthGradient` is the body before `glow` lights it, and
// `shade` is its darkest area. Every color keeps a contrast of 4.5:1 with `text`, except `highlight`
// and `outline`, which are for lines a few points thick.
// After a change, run `npm run generate:images`.

export const LIGHT_MATERIALS = {
  water: {
    background: '#F4FCFA',
    text: '#04262B',
    gradient: ['#3FDCC0', '#1DBBD6', '#2F9BEA'],
    depthGradient: ['#2FD8C0', '#16B4DA', '#2F95EC'],
    glow: '#CCFFEE',
    highlight: '#FFFFFF',
    outline: '#0E8FB5',
  },
  honey: {
    background: '#FFFAEE',
    text: '#331A00',
    gradient: ['#FFC83D', '#F7A416', '#E27F0A'],
    depthGradient: ['#FFC530', '#F7A112', '#E5820A'],
    glow: '#FFE680',
    shade: '#DA7005',
    highlight: '#FFFDF2',
    outline: '#B85A00',
  },
  sand: {
    background: '#FDF9F2',
    text: '#2E1D0A',
    gradient: ['#E6C48E', '#D5A96C', '#BF8C52'],
    glow: '#F5DDB0',
    shade: '#B9844C',
    highlight: '#FFF8E6',
    outline: '#7A5226',
  },
  mercury: {
    background: '#F7F9FC',
    text: '#0B1119',
    gradient: ['#A9B4C3', '#C9D2DD', '#8592A5'],
    glow: '#FFFFFF',
    midtone: '#BCC6D5',
    shade: '#798598',
    highlight: '#FFFFFF',
    outline: '#161D28',
  },
};

export const DARK_MATERIALS = {
  water: {
    background: '#04161B',
    text: '#FFFFFF',
    gradient: ['#0A8079', '#08678F', '#0B3F86'],
    depthGradient: ['#034552', '#043860', '#0A2A6B'],
    glow: '#00827F',
    highlight: '#8CF7E0',
    outline: '#03284A',
  },
  honey: {
    background: '#190F02',
    text: '#FFFFFF',
    gradient: ['#A86503', '#8F4504', '#5C2203'],
    depthGradient: ['#9A5002', '#7E3803', '#5A2103'],
    glow: '#AE6000',
    shade: '#3D1402',
    highlight: '#FFDC8A',
    outline: '#331000',
  },
  sand: {
    background: '#16110B',
    text: '#FFFFFF',
    gradient: ['#8F6D42', '#73522F', '#4C341D'],
    glow: '#8F6D42',
    shade: '#3A2715',
    highlight: '#E3C28C',
    outline: '#1F1409',
  },
  mercury: {
    background: '#0A0D12',
    text: '#FFFFFF',
    gradient: ['#566274', '#6A7688', '#272F3B'],
    glow: '#677385',
    midtone: '#454F5F',
    shade: '#0F141C',
    highlight: '#F2F6FF',
    outline: '#05070A',
  },
};
