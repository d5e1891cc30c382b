import type { RecurrenceUnit } from '../src/domain/recurrence';
import type { Seed, SeedItem } from './seed-types';

function createRecurringItem(title: string, value: number, unit: RecurrenceUnit): SeedItem {
  return { title, recurrence: { value, unit } };
}

function splitTitles(titles: string): string[] {
  return titles.split(', ');
}

const TRAVEL_TITLES = splitTitles(
  'Passport, Chargers, Sunscreen, Adapter, Boarding passes, Sunglasses, Swimwear, Walking shoes, ' +
    'Toothbrush, Medication, Headphones, Water bottle, Light jacket, Book, Travel pillow, ' +
    'Euros in cash, Insurance card, House keys',
);

const BASIC_TITLES = splitTitles(
  'Milk, Eggs, Bread, Butter, Rice, Pasta, Onions, Garlic, Olive oil, Apples, Tea, Cheddar',
);

export const SAMPLE_SEED: Seed = {
  displayName: 'Maya',
  lists: [
    {
      name: 'Weekly shop',
      color: 'green',
      items: [
        createRecurringItem('Oat milk', 1, 'weeks'),
        'Sourdough loaf',
        'Cherry tomatoes',
        { title: 'Coffee beans', note: 'The dark roast, 500 g' },
        createRecurringItem('Dishwasher tablets', 4, 'weeks'),
        'Lemons',
        'Greek yoghurt',
        ...BASIC_TITLES.map((title, index) => ({ title, doneHoursAgo: index + 1 })),
      ],
    },
    {
      name: 'Around the house',
      color: 'blue',
      items: [
        createRecurringItem('Take out the recycling', 1, 'weeks'),
        { title: 'Book the boiler service', note: 'Ask about the noisy radiator' },
        createRecurringItem('Change the bed sheets', 2, 'weeks'),
        'Return library books',
        {
          ...createRecurringItem('Water plants', 6, 'hours'),
          note: 'The fern by the window dries out first.',
          doneHoursAgo: 3,
        },
        { ...createRecurringItem('Vacuum the stairs', 1, 'weeks'), doneHoursAgo: 48 },
        { title: 'Buy light bulbs', doneHoursAgo: 60 },
      ],
    },
    { name: 'Lisbon packing', color: 'orange', items: TRAVEL_TITLES },
    {
      name: 'Plants',
      color: 'violet',
      items: [
        { ...createRecurringItem('Mist the calathea', 12, 'hours'), doneHoursAgo: 9 },
        { ...createRecurringItem('Water the basil', 2, 'days'), doneHoursAgo: 20 },
        { ...createRecurringItem('Feed the monstera', 4, 'weeks'), doneHoursAgo: 120 },
      ],
    },
  ],
  templates: [
    { name: 'Travel', items: TRAVEL_TITLES },
    {
      name: 'Deep clean',
      items: [
        createRecurringItem('Clean the oven', 4, 'weeks'),
        'Wash the windows',
        createRecurringItem('Descale the kettle', 2, 'weeks'),
        createRecurringItem('Wipe the fridge', 1, 'weeks'),
        'Dust the shelves',
        createRecurringItem('Turn the mattress', 12, 'weeks'),
        'Sort the hallway',
      ],
    },
    { name: 'Basics', items: BASIC_TITLES },
  ],
};
