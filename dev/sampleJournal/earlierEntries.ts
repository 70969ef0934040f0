import type { SampleEntry } from './SampleEntry';

/** The rest of the year. */
export const EARLIER_ENTRIES: SampleEntry[] = [
  {
    daysAgo: 90,
    time: '19:05',
    text: 'Low all day for no reason I can find. Writing it down so that I remember it passes.',
  },
  {
    daysAgo: 91,
    time: '18:15',
    text: 'Still grey. Went for the walk anyway. __Anyway__ is doing a lot of work this week.',
    voiceSec: 27,
  },
  {
    daysAgo: 104,
    time: '14:25',
    text: 'Fixed the dripping tap with a washer that cost less than a stamp. Have been turning it on and off to admire it.',
  },
  {
    daysAgo: 118,
    time: '18:50',
    text: 'Home. The flat smells of shut windows. Sand in every pocket and I am not emptying them.',
  },
  {
    daysAgo: 119,
    time: '17:30',
    text: 'Last evening. Swam out to the buoy and floated until my ears filled with the sound of pebbles.',
    place: 'Praia do Norte',
    photos: ['coast', 'dusk'],
  },
  {
    daysAgo: 120,
    time: '13:40',
    text: 'Sardines, bread, tomatoes, a nap. If I am ever asked for my philosophy, this is it.',
    place: 'Café do Porto',
  },
  {
    daysAgo: 121,
    time: '06:50',
    text: 'Got up for the sunrise and had the dunes to myself. The only footprints were a bird’s.',
    place: 'The dunes',
    photos: ['desert'],
  },
  {
    daysAgo: 122,
    time: '16:10',
    text: 'Ordered in Portuguese and received *almost* what I asked for.',
  },
  {
    daysAgo: 123,
    time: '19:00',
    text: 'Arrived. The room is the size of the bed and the window is the size of the sea.',
    photos: ['coast'],
  },
  {
    daysAgo: 140,
    time: '18:35',
    text: 'Bread, attempt three. Could be used to prop a door. Is being used to prop a door.',
  },
  {
    daysAgo: 141,
    time: '12:20',
    text: 'Asked for the raise. My voice shook and I said the number anyway.',
  },
  {
    daysAgo: 156,
    time: '19:45',
    text: 'Lay on the roof and counted satellites. Seven, and one that might have been a wish.',
    photos: ['night'],
    place: 'The roof',
  },
  {
    daysAgo: 157,
    time: '09:05',
    text: 'Coffee outside, no phone. It took ten minutes to stop reaching for it and then the morning was *enormous*.',
  },
  {
    daysAgo: 158,
    time: '17:15',
    text: 'Picnic that was meant to last an hour. We were asked to leave when they locked the park.',
    place: 'Botanic garden',
  },
  {
    daysAgo: 175,
    time: '18:00',
    text: 'Signed up for piano lessons. The other beginner is seven and already better.',
  },
  {
    daysAgo: 189,
    time: '16:40',
    text: 'Read back through the spring. I was so worried about things I cannot now remember. Glad I couldn’t tidy it up.',
  },
  {
    daysAgo: 190,
    time: '11:10',
    text: 'Cycled to the reservoir. Headwind both ways, which should not be legal.',
    place: 'The reservoir',
    photos: ['morning'],
  },
  {
    daysAgo: 204,
    time: '19:25',
    text: 'An argument, a real one. We both stayed in the room. That is new.',
  },
  {
    daysAgo: 205,
    time: '18:10',
    text: 'Made up over washing up. I wash, apparently. I had always thought I dried.',
  },
  {
    daysAgo: 223,
    time: '08:30',
    text: 'Ten lengths at the lido, with rests. A man of about eighty lapped me and wished me good morning each time.',
    place: 'The lido',
  },
  {
    daysAgo: 224,
    time: '17:55',
    text: 'Bought a lemon tree. Was told it will not fruit in this climate. We shall see.',
  },
  {
    daysAgo: 241,
    time: '15:00',
    text: 'First people round for dinner. Not enough chairs, so someone sat on the toolbox. Laughed until it hurt.',
  },
  { daysAgo: 242, time: '19:15', text: 'Cooking for six tomorrow. I own **four** plates.' },
  {
    daysAgo: 260,
    time: '13:30',
    text: 'Found a path behind the allotments that goes all the way up to the ridge. Telling no one.',
    place: 'Ridge path',
    photos: ['dusk'],
  },
  {
    daysAgo: 261,
    time: '18:20',
    text: 'Lonely today, the plain kind. Went to the cinema by myself and it helped more than I expected.',
  },
  {
    daysAgo: 283,
    time: '10:45',
    text: 'Painted the kitchen. The tin said *Soft Apricot*. The wall says *Traffic Cone*.',
  },
  { daysAgo: 284, time: '17:05', text: 'Painted the kitchen again.' },
  {
    daysAgo: 302,
    time: '18:40',
    text: 'End of the first month at the new job. I now know where the spoons are and what two of the acronyms mean.',
  },
  { daysAgo: 330, time: '07:35', text: 'First day. ~~Terrified.~~ Excited. ~~Excited.~~ Both.' },
  {
    daysAgo: 331,
    time: '19:10',
    text: 'Practised the commute like a child before school. Twenty-six minutes, one heron.',
  },
  {
    daysAgo: 351,
    time: '16:00',
    text: 'Curtains! I had stopped noticing that the whole street could watch me eat cereal.',
  },
  {
    daysAgo: 363,
    time: '18:25',
    text: 'Unpacked the books first, which tells you something, since I still cannot find the towels.',
  },
  {
    daysAgo: 364,
    time: '09:50',
    text: 'Woke up and did not know where I was, and then did, and was pleased.',
  },
  {
    daysAgo: 365,
    time: '19:20',
    text: 'First night in the new flat. No curtains, one fork, completely happy.',
    photos: ['morning'],
  },
];
