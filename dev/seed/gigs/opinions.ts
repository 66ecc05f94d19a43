import type { ActCategory, Review } from '@footlight/domain';

type Opinion = Pick<Review, 'rating' | 'text' | 'reply'>;

const PRAISE: Record<ActCategory, string[]> = {
  dj: [
    'The floor was full from the second song until they turned the lights on.',
    'We sent a messy playlist of 200 songs and got back the best night of the year.',
    'Got my grandmother and my college roommates dancing to the same track.',
    'Respected the do-not-play list, even when my uncle begged.',
    'Read the room perfectly: easy during dinner, relentless afterwards.',
    'Three guests asked me for the name before the night was over.',
    'A fuse blew and the music was back in under two minutes. Total pro.',
    'Not one awkward transition in four hours.',
    'Our team never dances. Our team danced.',
    'Slipped our song in at exactly the right moment.',
    'The neighbours came over to complain and stayed to dance.',
  ],
  mc: [
    'Kept nine speeches on schedule and nobody felt rushed.',
    'Learned to pronounce every name on our list, which meant a lot.',
    'Covered a twenty-minute kitchen delay so well that guests thought it was planned.',
    'Our auction raised a third more than last year.',
    'Warm, quick and never the centre of attention.',
  ],
  band: [
    'Learned our first dance and played it better than the record.',
    'Tight, loud enough, and gone without a trace by midnight.',
    'Two encores, and we would have taken a third.',
    'Fit the whole band on a tiny patio and still sounded huge.',
    'People are still sending me videos of the last set.',
  ],
  singer: [
    'The room went silent at the first note. Not a dry eye.',
    'Just the right volume for dinner: people could talk, and kept stopping to listen.',
    "Learned my dad's favourite song with a week's notice.",
    'Even better live than in the videos.',
    'Took requests all evening and knew nearly all of them.',
  ],
  dancer: [
    'Had sixty accountants doing the routine within half an hour.',
    'The entrance alone was worth it. Every phone came out.',
    'Patient with total beginners and thrilling to watch.',
    'Adapted the whole piece to our very small floor.',
    'The surprise of the night for our guests.',
  ],
  comedian: [
    'Roasted the boss just enough. We all still have jobs.',
    'Wrote ten minutes about our family and every line landed.',
    'We asked for a clean set and it was still the funniest hour of the year.',
    'Handled one very loud cousin with real kindness.',
    'My face hurt the next morning.',
  ],
  other: [
    'I was standing a foot away and still have no idea how it was done.',
    'The kids were spellbound and the adults were worse.',
    'The perfect icebreaker for a room of strangers.',
    'Got round to every table without ever seeming hurried.',
    'The only thing anyone talked about on Monday.',
  ],
};

const AFTERTHOUGHTS = [
  '',
  'Early, friendly and easy to plan with.',
  'Already booked again for next year.',
  '',
  'Answered every message the same day.',
  'Worth every dollar.',
  'Set up and packed down without us noticing.',
];

const MIXED: Opinion[] = [
  {
    rating: 4,
    text: 'A great show. Setting up took longer than we had planned for, so leave some slack.',
    reply: 'Thank you! Fair point: I now ask about stairs and parking up front.',
  },
  {
    rating: 4,
    text: 'Really good. A little loud for the front tables at first, fixed as soon as we asked.',
    reply: null,
  },
  { rating: 4, text: '', reply: null },
  {
    rating: 3,
    text: 'Talented, but arrived twenty minutes late and we had to move the toasts.',
    reply: 'I am sorry about that. The highway was closed, and I should have left earlier.',
  },
  {
    rating: 4,
    text: 'Guests loved it. I would have liked one more check-in the week before.',
    reply: null,
  },
];

const IN_GERMAN = [
  'Pünktlich, herzlich und richtig gut. Unsere Gäste reden immer noch davon.',
  'Von der Absprache bis zum Abbau hat einfach alles gepasst.',
  'Sogar mein Schwiegervater war begeistert, und das will etwas heißen.',
  'Der Höhepunkt unseres Hoffests. Jederzeit wieder!',
  'Ist auf alle Wünsche eingegangen, auch auf die kurzfristigen.',
];

function pick<Item>(items: Item[], turn: number): Item | undefined {
  return items[turn % items.length];
}

/** What the host of an act's nth gig thought. Some acts get mixed reviews more often than others. */
export function opinionOf(
  category: ActCategory,
  country: string,
  actTurn: number,
  gig: number,
): Opinion {
  const isMixed = (gig + 1) % (7 - (actTurn % 6)) === 0;
  const mixed = isMixed && pick(MIXED, actTurn + gig);
  if (mixed) return mixed;
  if (country === 'DE' && gig % 2 === 0)
    return { rating: 5, text: pick(IN_GERMAN, actTurn + gig) ?? '', reply: null };
  return {
    rating: 5,
    text: `${pick(PRAISE[category], actTurn + gig)} ${pick(AFTERTHOUGHTS, actTurn * 3 + gig)}`.trim(),
    reply: gig % 5 === 1 ? 'Thank you for having me. Yours was a wonderful crowd.' : null,
  };
}
