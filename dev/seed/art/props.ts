import { repeat } from './canvas';

/** Outlined like the figures, so that they belong to one drawing. */
function inked(place: string, shapes: string): string {
  return `<g transform="${place}" stroke="#000" stroke-width="9" stroke-linejoin="round" stroke-linecap="round">${shapes}</g>`;
}

export function decks(colour: string): string {
  const platter = (x: number): string =>
    `<ellipse cx="${x}" cy="48" rx="125" ry="34" fill="#17171c"/><ellipse cx="${x}" cy="48" rx="84" ry="21" fill="none" stroke="#555" stroke-width="3"/><ellipse cx="${x}" cy="48" rx="38" ry="11" fill="${colour}" stroke="none"/><path d="M${x + 135} 18l-12 34-42 10" fill="none" stroke="#fff" stroke-width="6"/>`;
  const faders = repeat(
    4,
    (i) =>
      `<path d="M${-60 + i * 40} 24v52" stroke-width="5"/><rect x="${-72 + i * 40}" y="${28 + ((i * 23) % 36)}" width="24" height="13" fill="${colour}" stroke-width="4"/>`,
  );
  return inked(
    'translate(600 660)',
    `<path d="M-400 0h800l50 100v60h-900v-60z" fill="#aab2c8"/><path d="M-450 100h900v60h-900z" fill="#2a2c35"/>${platter(-255)}${platter(240)}${faders}`,
  );
}

export function speakers(colour: string): string {
  return repeat(2, (side) =>
    inked(
      `translate(${125 + side * 950} 400)`,
      `<rect x="-95" width="190" height="420" rx="18" fill="#2a2c35"/><circle cy="75" r="38" fill="${colour}"/><circle cy="215" r="70" fill="#565b70"/><circle cy="215" r="26" fill="${colour}"/>`,
    ),
  );
}

export function microphone(colour: string): string {
  return inked(
    'translate(865 500)',
    `<path d="M62 110v220" stroke-width="16"/><g transform="rotate(-32)"><path d="M-26 35h52l-10 150h-32z" fill="#2a2c35"/><circle r="50" fill="#dfe3ee"/><path d="M-42-18h84M-18-44v60M18-44v60" stroke-width="4"/><rect x="-52" y="8" width="104" height="20" rx="8" fill="${colour}"/></g>`,
  );
}

export function ribbonMicrophone(colour: string): string {
  const slots = repeat(4, (i) => `<path d="M-52 ${-45 + i * 28}h34m36 0h34" stroke-width="7"/>`);
  return inked(
    'translate(885 500)',
    `<path d="M8 80v240" stroke-width="16"/><g transform="rotate(-10)"><rect x="-22" y="70" width="44" height="55" rx="10" fill="${colour}"/><rect x="-55" y="-88" width="110" height="170" rx="48" fill="#e9ecf5"/>${slots}</g>`,
  );
}

export function notes(colour: string): string {
  return ['150 300) rotate(-14', '255 520) scale(.7', '1010 250) rotate(12']
    .map((place) =>
      inked(
        `translate(${place})`,
        `<path d="M0 0v-100l80-20v100" fill="none"/><path d="M0-100l80-20v28L0-72z"/><ellipse cx="-24" cy="4" rx="27" ry="21" fill="${colour}"/><ellipse cx="56" cy="-16" rx="27" ry="21" fill="${colour}"/>`,
      ),
    )
    .join('');
}

export function guitar(colour: string): string {
  return inked(
    'translate(150 720) rotate(62) scale(.85)',
    `<path d="M0-120c70 0 85 45 65 90 75 60 50 160-65 160S-140 30-65-30c-20-45-5-90 65-90z" fill="${colour}"/><circle cy="-15" r="32"/><path d="M-15-330h30v290h-30z" fill="#8a5238"/><rect x="-25" y="-395" width="50" height="75" rx="10" fill="${colour}"/><path d="M-36 68h72"/><path d="M-6-330V66M6-330V66" stroke="#fff" stroke-width="2"/>`,
  );
}

export function drums(colour: string): string {
  const drum = (i: number): string =>
    `<g transform="translate(${i * 195} ${i * -14})"><path d="M-88 0v130h176V0" fill="${colour}"/><path d="M-48 26v100M0 30v100M48 26v100" stroke-width="5"/><ellipse rx="88" ry="27" fill="#fff"/></g>`;
  return inked(
    'translate(870 715)',
    `${repeat(2, drum)}<path d="M275-130V90"/><ellipse cx="275" cy="-130" rx="85" ry="15" fill="#f2c063"/>`,
  );
}

export function mirrorBall(colour: string): string {
  return inked(
    'translate(1000 240)',
    `<path d="M0-240v150" stroke-width="6"/><circle r="95" fill="#e9ecf5"/><path d="M0-32h48v32H0zM-48 0H0v34h-48z" fill="${colour}" stroke="none"/><g fill="none" stroke-width="4"><ellipse rx="50" ry="95"/><path d="M0-95V95M-95 0H95M-88-33H88M-88 34H88M-68-64H68M-68 65H68"/></g>`,
  );
}

export function sparkles(colour: string): string {
  return ['170 230', '270 400) scale(.55', '120 560) scale(.75', '1080 450) scale(.6']
    .map((place) =>
      inked(
        `translate(${place})`,
        `<path d="M0-70Q10-10 70 0 10 10 0 70-10 10-70 0-10-10 0-70z" fill="${colour}"/>`,
      ),
    )
    .join('');
}

export function laughter(colour: string): string {
  const letters = repeat(
    2,
    (i) =>
      `<path transform="translate(${-88 + i * 96})" d="M0-26v52M28-26v52M0 0h28M44 26l18-52 18 52M51 10h22" fill="none"/>`,
  );
  return inked(
    'translate(200 290) rotate(-10)',
    `<path d="M-90-70H90q40 0 40 40v60q0 40-40 40l20 50-75-50H-90q-40 0-40-40v-60q0-40 40-40z" fill="${colour}"/>${letters}`,
  );
}

export function topHat(colour: string): string {
  const cards = repeat(
    3,
    (i) =>
      `<g transform="rotate(${i * 26 - 26}) translate(0 -135)"><rect x="-42" y="-60" width="84" height="120" rx="10" fill="#fff"/><path d="M0-26 19 0 0 26-19 0z" fill="#de1a1a" stroke="none"/></g>`,
  );
  return inked(
    'translate(985 620)',
    `${cards}<path d="M-85 0l10 190h150L85 0z" fill="#2a2c35"/><path d="M-83 35h166l-2 36H-81z" fill="${colour}"/><ellipse rx="135" ry="28" fill="#2a2c35"/><ellipse rx="72" ry="10"/>`,
  );
}
