export const GOOD_MOMENTS = [
  'Coffee on the step before anyone was up',
  'A long call with my sister',
  'The first tomato finally turned red',
  'Laughed until it hurt at lunch',
  'Finished the thing I had put off for weeks',
  'A neighbour’s dog decided we are friends',
  'Clean sheets and rain on the window',
  'Someone thanked me for a small thing',
  'Sun on my face at the bus stop',
  'Cooked a proper dinner with music on',
  'Found a song I had forgotten about',
  'Swam ten lengths more than I planned',
  'An old photo turned up in a book',
  'The bakery still had the seeded loaf',
  'Said no, and it was fine',
  'A pink sky all the way home',
  'Board games that ran past midnight',
  'Read a whole chapter in the park',
];

export const STRESSORS = ['Work', 'Work', 'Money', 'Health', 'Family', 'Relationships', 'Moving'];

export interface ToneTexts {
  reflections: string[];
  notes: { title: string | null; body: string }[];
}

export const LOW_TEXTS: ToneTexts = {
  reflections: [
    'Heavy from the start. Did the basics and let that be enough.',
    'Too many small things at once, and no gap between them.',
    'Woke at four and never really got back to sleep.',
    'Snapped at someone who did not deserve it. Said sorry later.',
    'Kept rereading the same message. Put the phone in a drawer.',
  ],
  notes: [
    {
      title: 'A long day',
      body: 'Nothing went badly wrong, it just all took more than I had. Soup, shower, early night. Tomorrow can be its own thing.',
    },
    {
      title: 'What is on my mind',
      body: 'The deadline, the rent letter, and the call I keep not making.\n\nWritten down, it is three things. In my head it felt like thirty.',
    },
    {
      title: null,
      body: 'Cancelled dinner and felt both guilty and relieved. I think I needed the quiet more than the company.',
    },
    {
      title: 'Could not switch off',
      body: 'Lay awake replaying the meeting. Next time I will get up and write it out instead of arguing with the ceiling.',
    },
  ],
};

export const NEUTRAL_TEXTS: ToneTexts = {
  reflections: [
    'An ordinary day, in a way I did not mind.',
    'Slow morning, better after lunch.',
    'Got through the list, apart from the one thing that mattered.',
    'A bit scattered. Getting outside for ten minutes helped.',
    'Errands, laundry, leftovers. Fine.',
  ],
  notes: [
    {
      title: 'Small experiment',
      body: 'Charging the phone in the kitchen this week. So far I miss it for about ten minutes and then forget.',
    },
    {
      title: 'For my next appointment',
      body: 'Mention the afternoon dips.\nAsk whether the early waking is worth looking into.\nSay that the breathing exercise does help on the train.',
    },
    {
      title: null,
      body: 'Took the long way home past the canal. Did not solve anything, but it all felt a size smaller.',
    },
    {
      title: 'Sorting the shelves',
      body: 'Two boxes to give away, one to keep. Found the notebook from my first flat and lost an hour to it.',
    },
    {
      title: 'Weekend plans',
      body: 'One thing with people, one thing outdoors, and a whole morning with nothing in it.',
    },
  ],
};

export const HIGH_TEXTS: ToneTexts = {
  reflections: [
    'Felt like myself all day.',
    'Two hours of real focus, then a walk. More days like this, please.',
    'Woke before the alarm and did not rush once.',
    'Good talk over dinner. I should ask for company more often.',
    'Busy, but the kind of busy that gives something back.',
  ],
  notes: [
    {
      title: 'By the river',
      body: 'Walked as far as the old bridge without looking at the time. A heron stood in the shallows the whole while, in no hurry either.',
    },
    {
      title: 'Worth remembering',
      body: 'I dreaded that conversation for a week and it took six minutes. They were kind about it.',
    },
    {
      title: 'Café morning',
      body: 'Window seat, cardamom bun, a postcard finally written. I forget how little it takes.',
    },
    {
      title: null,
      body: 'Everyone stayed at the table long after the food was gone. I want to keep the sound of that.',
    },
    {
      title: 'Things that helped',
      body: 'Breakfast sitting down.\nDaylight before the inbox.\nTelling someone how I really was.',
    },
  ],
};
