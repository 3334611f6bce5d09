import type { SampleMembers } from './sample-members';

type SampleHandle = keyof SampleMembers;

export interface SampleLine {
  author: SampleHandle;
  text: string;
  /** The index of an earlier line. */
  replyToIndex?: number;
  reactions?: [reactor: SampleHandle, emoji: string][];
}

export interface SampleGroup {
  name: string;
  description: string;
  sharesHistory: boolean;
  owner: SampleHandle;
  joiners: SampleHandle[];
  lines: SampleLine[];
}

export const SAMPLE_GROUPS: SampleGroup[] = [
  {
    name: 'Trail Runners',
    description: 'Weekend routes at every pace. Nobody runs alone.',
    sharesHistory: true,
    owner: 'ivo',
    joiners: ['mei', 'noor', 'kenji', 'amara'],
    lines: [
      {
        author: 'ivo',
        text: 'Route for Sunday is up: the lake loop, 11 km. We start at the north gate at eight.',
        reactions: [
          ['noor', '👍'],
          ['amara', '👍'],
        ],
      },
      { author: 'mei', text: 'Is there a slower group this time?' },
      { author: 'ivo', text: 'Always. Nobody runs alone.', replyToIndex: 1, reactions: [['mei', '❤️']] },
      { author: 'amara', text: 'I can take the back. My knee has opinions about hills this month.' },
      {
        author: 'noor',
        text: 'The boardwalk was under water on Thursday, so bring shoes you have already given up on.',
        reactions: [['kenji', '😂']],
      },
      { author: 'kenji', text: "Coffee at the boathouse afterwards? I'll book the long table ☕" },
    ],
  },
  {
    name: 'Sourdough Club',
    description: 'Starters, crumb shots and honest failures.',
    sharesHistory: true,
    owner: 'mei',
    joiners: ['amara', 'noor', 'ivo'],
    lines: [
      { author: 'amara', text: 'Day four and my starter smells like nail polish. Is it dead?' },
      {
        author: 'mei',
        text: 'Just hungry! Feed it twice a day, equal weights of flour and water.',
        replyToIndex: 0,
        reactions: [['amara', '🙏']],
      },
      { author: 'noor', text: 'A spoonful of rye woke mine up overnight.' },
      {
        author: 'ivo',
        text: 'My first loaf is still holding the shed door open.',
        reactions: [
          ['mei', '😂'],
          ['noor', '😂'],
        ],
      },
    ],
  },
  {
    name: 'Film Photography',
    description: 'Rolls, labs and scans.',
    sharesHistory: true,
    owner: 'kenji',
    joiners: ['noor', 'ivo'],
    lines: [
      {
        author: 'noor',
        text: "Found my grandfather's camera with a roll still in it. Worth developing after thirty years?",
      },
      {
        author: 'kenji',
        text: "Yes, and don't open the back! Black and white keeps surprisingly well.",
        replyToIndex: 0,
      },
      { author: 'ivo', text: 'Tell the lab how old it is, and they will adjust for it.' },
      { author: 'noor', text: 'Dropping it off tomorrow. I will report back.', reactions: [['kenji', '❤️']] },
    ],
  },
  {
    name: 'Balcony Gardens',
    description: 'Growing food in small places.',
    sharesHistory: true,
    owner: 'amara',
    joiners: ['mei', 'kenji'],
    lines: [
      { author: 'kenji', text: 'North-facing, two square metres, windy. Is there any hope?' },
      {
        author: 'amara',
        text: 'Plenty: mint, chard, rocket and spring onions all cope with shade.',
        replyToIndex: 0,
        reactions: [['kenji', '🌱']],
      },
      { author: 'mei', text: 'Give the mint its own pot, or it will have the whole balcony by June.' },
    ],
  },
  {
    name: 'Café Français',
    description: 'Practise a little every day. Mistakes welcome.',
    sharesHistory: true,
    owner: 'noor',
    joiners: ['amara', 'ivo'],
    lines: [
      { author: 'noor', text: "Question du jour : qu'avez-vous fait ce week-end ?" },
      { author: 'ivo', text: "J'ai allé courir autour du lac." },
      {
        author: 'amara',
        text: 'Presque ! On dit « je suis allé ».',
        replyToIndex: 1,
        reactions: [['ivo', '🙏']],
      },
    ],
  },
  {
    name: 'Book Circle',
    description: 'One book a month. History is off, so newcomers meet no spoilers.',
    sharesHistory: false,
    owner: 'noor',
    joiners: ['mei'],
    lines: [
      { author: 'noor', text: 'Up to chapter nine by Wednesday, everyone.' },
      { author: 'mei', text: 'I did not see the letter coming.' },
    ],
  },
];
