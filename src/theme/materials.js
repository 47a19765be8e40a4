// Each `gradient` runs from the surface down.

export const LIGHT_MATERIALS = {
  water: { background: '#F4FCFA', text: '#04262B', gradient: ['#3FDCC0', '#1DBBD6', '#2F9BEA'] },
  honey: { background: '#FFFAEE', text: '#331A00', gradient: ['#FFC83D', '#F7A416', '#E27F0A'] },
  sand: { background: '#FDF9F2', text: '#2E1D0A', gradient: ['#E6C48E', '#D5A96C', '#BF8C52'] },
  mercury: { background: '#F7F9FC', text: '#0B1119', gradient: ['#A9B4C3', '#C9D2DD', '#8592A5'] },
};

export const DARK_MATERIALS = {
  water: { background: '#04161B', text: '#FFFFFF', gradient: ['#0A8079', '#08678F', '#0B3F86'] },
  honey: { background: '#190F02', text: '#FFFFFF', gradient: ['#A86503', '#8F4504', '#5C2203'] },
  sand: { background: '#16110B', text: '#FFFFFF', gradient: ['#8F6D42', '#73522F', '#4C341D'] },
  mercury: { background: '#0A0D12', text: '#FFFFFF', gradient: ['#566274', '#6A7688', '#272F3B'] },
};
