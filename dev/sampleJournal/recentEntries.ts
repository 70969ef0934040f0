import type { SampleEntry } from './SampleEntry';

/** The last three months. */
export const RECENT_ENTRIES: SampleEntry[] = [
  { daysAgo: 0, time: '07:48', voiceSec: 42 },
  {
    daysAgo: 0,
    time: '16:12',
    text: 'Walked up the ridge instead of answering email. I said I was fine. I was **not**, and then I was.\n~~It was nothing.~~ It was *exactly* what I needed.',
    place: 'Ridge path',
    photos: ['dusk'],
  },
  {
    daysAgo: 1,
    time: '10:05',
    text: 'Market, then the long way home along the canal. Bought too many lemons because the stall was closing and I have no spine.',
    place: 'Canal market',
  },
  {
    daysAgo: 2,
    time: '08:20',
    text: 'Slept nine hours. The whole week looks different from here.',
  },
  {
    daysAgo: 2,
    time: '17:40',
    text: 'The sky did this for about four minutes and everyone on the bridge stopped walking. Nobody said anything. I like this city *most* when it forgets to be busy.',
    place: 'Old bridge',
    photos: ['coast'],
    voiceSec: 18,
  },
  {
    daysAgo: 3,
    time: '19:31',
    text: 'Twenty-nine minutes to the lock and nothing to report. Made soup. Ate soup. __That counts.__',
  },
  {
    daysAgo: 4,
    time: '12:45',
    text: 'First swim without stopping at the wall. Forty lengths. My arms are writing this under protest.',
    place: 'The lido',
    squope: ['morning'],
  },
  {
    daysAgo: 6,
    time: '18:10',
    text: 'Said no to the extra project. Rehearsed it all morning, and it took **eleven seconds**.',
  },
  {
    daysAgo: 8,
    time: '15:22',
    text: 'Cleared the hall cupboard and found the box of letters. Read two. Put the lid back on, gently.',
  },
  {
    daysAgo: 9,
    time: '09:15',
    text: 'Up before everyone. Frost on the far side of the valley and the kettle the only sound.\nThis year I want fewer plans and more mornings.',
    place: 'The cottage',
    photos: ['winter'],
  },
  {
    daysAgo: 10,
    time: '18:55',
    text: 'Things I am leaving here: the guilt about the unread books, the blue chair, the idea that I am bad at parties.',
  },
  {
    daysAgo: 11,
    time: '14:02',
    text: 'We got properly lost and found a café with one table. Best cake of the year, and I could never find it again.',
    photos: ['morning', 'winter'],
  },
  { daysAgo: 12, time: '11:30', squope: ['winter', 'dusk'], place: 'Top of the pass' },
  {
    daysAgo: 13,
    time: '16:48',
    text: 'Train north. Three hours of fields and no signal. Finished the novel and sat holding it like a cup.',
  },
  {
    daysAgo: 17,
    time: '19:02',
    text: 'Bread, attempt six. It rose! It has *holes!* I have shown it to the neighbours.',
  },
  {
    daysAgo: 18,
    time: '08:40',
    text: 'Dreamt the flat had another room I had never noticed. Woke up and actually checked.',
  },
  {
    daysAgo: 19,
    time: '18:21',
    text: 'Hard day. I was short with someone who did not deserve it. Apologised before dinner, which last year would have taken me until Thursday.',
  },
  {
    daysAgo: 24,
    time: '13:10',
    text: 'Lunch on the library steps. A pigeon and I reached an understanding.',
    place: 'Central library',
  },
  { daysAgo: 25, time: '17:35', voiceSec: 65, place: 'Walking home' },
  {
    daysAgo: 31,
    time: '18:30',
    text: 'Piano lesson. Left hand finally did its own thing for eight whole bars, then noticed and panicked.',
  },
  {
    daysAgo: 32,
    time: '19:12',
    text: 'The power went out, so we played cards by candlelight. When it came back on we switched it off again.',
    photos: ['night'],
  },
  {
    daysAgo: 33,
    time: '07:55',
    text: 'Ran in the rain. ~~Hated it.~~ Hated the first ten minutes.',
    place: 'Park loop',
  },
  {
    daysAgo: 41,
    time: '16:20',
    text: 'Phoned home. We talked about the gutters for half an hour, and both of us meant *I miss you*.',
  },
  {
    daysAgo: 42,
    time: '12:00',
    text: 'Repotted the lemon tree. It has nine leaves and I know each of them personally.',
  },
  {
    daysAgo: 48,
    time: '18:44',
    text: 'The presentation went **well**. Writing that down now, before I have had time to decide otherwise.',
  },
  {
    daysAgo: 49,
    time: '19:40',
    text: 'Presentation tomorrow. I know the material. I know the material. I have ironed two shirts.',
  },
  {
    daysAgo: 57,
    time: '15:15',
    text: 'Sat in front of one painting for twenty minutes. Around minute twelve it turned into a different painting.',
    place: 'City gallery',
  },
  {
    daysAgo: 63,
    time: '10:30',
    text: 'Fog in the valley, sun on top. Stood above the weather eating a cheese sandwich.',
    place: 'Ridge path',
    photos: ['morning'],
  },
  {
    daysAgo: 64,
    time: '18:05',
    text: 'New boots. Blisters in places I did not know were load-bearing.',
  },
  { daysAgo: 65, time: '19:20', text: 'Nothing happened today and I enjoyed all of it.' },
  {
    daysAgo: 78,
    time: '17:50',
    text: 'A year ago I would have stayed late to be seen staying late. Left at five. The building is still standing.',
  },
  {
    daysAgo: 79,
    time: '08:12',
    text: 'The woman at the bakery had my order ready before I asked. I think this means I live here.',
    place: 'Corner bakery',
  },
];
