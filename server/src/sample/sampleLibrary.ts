import type { DraftOf } from '@protocol/core/records';

type SampleItem = Omit<DraftOf<'content'>, 'publishedAt'>;

export const SAMPLE_TOWN_HALL: SampleItem = {
  id: 'sample-town-hall',
  category: 'townhall',
  title: 'Sample town hall: habits that last',
  summary: 'A short sample recording, read by a computer voice.',
  tags: ['sample', 'habits'],
  durationSec: 62,
  bodyBlocks: [
    { type: 'heading', text: 'In this recording' },
    { type: 'list', items: ['Building a routine', 'The overnight fast', 'Asking for help'] },
  ],
};

export const SAMPLE_ARTICLES: SampleItem[] = [
  {
    id: 'sample-overnight-fast',
    category: 'guide',
    title: 'The overnight fast',
    summary: 'Sample guide. How to fit twelve hours between dinner and breakfast.',
    tags: ['sample', 'fasting'],
    bodyBlocks: [
      { type: 'paragraph', text: 'Most of the fast passes while you sleep. Two times matter: dinner and breakfast.' },
      { type: 'heading', text: 'An example evening' },
      { type: 'steps', items: ['Finish dinner by 7 pm.', 'Go to bed at 10 pm.', 'Have breakfast from 7 am.'] },
      { type: 'tip', text: 'If you take medicine for diabetes, talk to your care team before you fast.' },
    ],
  },
  {
    id: 'sample-finger-stick',
    category: 'guide',
    title: 'Taking a finger-stick reading',
    summary: 'Sample guide. Four steps to a reading that you can trust.',
    tags: ['sample', 'ketones', 'glucose'],
    bodyBlocks: [
      {
        type: 'steps',
        items: [
          'Wash your hands in warm water and dry them well.',
          'Put a fresh strip in the meter.',
          'Prick the side of a fingertip and touch the drop to the strip.',
          'Enter the number in the app straight away.',
        ],
      },
      { type: 'tip', text: 'Readings are easiest to compare when you take them at the same time each day.' },
    ],
  },
  {
    id: 'sample-baked-salmon',
    category: 'recipe',
    title: 'Baked salmon with broccoli',
    summary: 'Sample recipe. One tray, 25 minutes, serves two.',
    tags: ['sample', 'keto-friendly', 'dinner'],
    bodyBlocks: [
      { type: 'ingredients', items: ['2 salmon fillets', '1 head of broccoli', '2 tbsp olive oil', 'Half a lemon'] },
      {
        type: 'steps',
        items: [
          'Heat the oven to 200 °C (400 °F).',
          'Cut up the broccoli, toss it in the oil and roast it for 8 minutes.',
          'Add the salmon and bake for 12 to 15 minutes, until it flakes.',
          'Turn off the oven, and squeeze the lemon over the tray.',
        ],
      },
    ],
  },
  {
    id: 'sample-lentil-salad',
    category: 'recipe',
    title: 'Lentil and cucumber salad',
    summary: 'Sample recipe. No cooking, and higher in carbohydrate. Serves two.',
    tags: ['sample', 'lunch'],
    bodyBlocks: [
      { type: 'ingredients', items: ['1 can of lentils', 'Half a cucumber', '2 tbsp olive oil', '1 tbsp vinegar'] },
      { type: 'steps', items: ['Drain and rinse the lentils.', 'Dice the cucumber.', 'Stir everything together.'] },
    ],
  },
  {
    id: 'sample-visit-checklist',
    category: 'resource',
    title: 'What to bring to a visit',
    summary: 'Sample resource. A checklist for the evening before.',
    tags: ['sample', 'visits'],
    bodyBlocks: [
      { type: 'list', items: ['Your medicines and supplements', 'Your meter', 'Your questions, written down'] },
      { type: 'tip', text: 'Ask someone you trust to come along and take notes.' },
    ],
  },
  {
    id: 'sample-restful-evening',
    category: 'resource',
    title: 'A restful evening',
    summary: 'Sample resource. Small changes that can make sleep come more easily.',
    tags: ['sample', 'sleep'],
    bodyBlocks: [
      { type: 'paragraph', text: 'Choose one of these and keep it up for a week before you add another.' },
      { type: 'list', items: ['Go to bed at the same time', 'Dim the lights an hour before', 'Keep the bedroom cool'] },
    ],
  },
];
