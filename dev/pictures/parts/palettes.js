const named = (roles, rows) =>
  rows.map((row) => Object.fromEntries(roles.map((role, i) => [role, row[i]])));

export const INTERIORS = named(
  ['wall', 'feature', 'fabric', 'accent', 'deep', 'wood'],
  [
    ['#FAEBD7', '#DD8F68', '#2F756D', '#F0B84E', '#A9432F', '#9A6240'],
    ['#F7F0DF', '#9DBB9F', '#D97E4A', '#F2C862', '#2F5F4E', '#A9744A'],
    ['#F8EEDD', '#476E94', '#E6AA42', '#DE6B4C', '#28446A', '#9C6742'],
    ['#FCEEE2', '#EDB6A2', '#487C63', '#E9AC41', '#A8435A', '#A06A48'],
    ['#FDF3DC', '#F0C262', '#386088', '#DD6B42', '#24706A', '#8E5836'],
    ['#F8F0E0', '#62A9A6', '#E08A68', '#F3C45A', '#21545A', '#B07B4E'],
    ['#FBF0E0', '#EFD5B0', '#B4503C', '#E8B04A', '#33625A', '#7F4F33'],
    ['#F9F2E6', '#A6C8D2', '#34587E', '#F09A6A', '#BC4F48', '#BA8655'],
    ['#FBEFE2', '#B9808A', '#E7B655', '#E2805C', '#5C3554', '#9E6843'],
    ['#FBF3DF', '#CBD29A', '#2F6F73', '#EE9F4A', '#A8463A', '#9E6843'],
  ],
);

export const SKIES = named(
  ['zenith', 'middle', 'horizon', 'haze', 'glass'],
  [
    ['#62B2E0', '#ABDAEC', '#FDF1D3', '#86AFC8', '#4C86A8'],
    ['#6FBFCB', '#C9E6D5', '#FFE3A8', '#84B1B0', '#41838F'],
    ['#84AEDA', '#F8D3B8', '#FFC27E', '#B793A6', '#55739B'],
    ['#F0A088', '#FBC896', '#FFE9B0', '#CE8F88', '#5A6F8E'],
    ['#5E66AC', '#E09BAA', '#FFCB8C', '#8A74A6', '#474F84'],
    ['#79BDE8', '#C4E4F0', '#FFE6C8', '#93B4D0', '#4A80AB'],
  ],
);

export const FACADES = named(
  ['plaster', 'trim', 'door'],
  [
    ['#FCEFD9', '#CE6C45', '#2F6F68'],
    ['#F7D68A', '#B4573A', '#2D5F80'],
    ['#F5C3A8', '#B0534B', '#2B6B66'],
    ['#FDF4E4', '#2F8079', '#B5542F'],
    ['#F4E3C6', '#3E648C', '#B9522F'],
    ['#FBEBD0', '#DD9F3A', '#376B55'],
    ['#CFE5DA', '#C86A48', '#8A4630'],
  ],
);

/** From the deepest shade to sunlit. */
export const GREENS = ['#245C47', '#35795A', '#559A62', '#8ABB68'];
export const BLOSSOMS = ['#E8502F', '#DE4A86', '#F5B92E'];
