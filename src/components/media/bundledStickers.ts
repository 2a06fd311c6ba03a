export type BundledSticker = { name: string; source: number };

export const bundledStickers: BundledSticker[] = [
  { name: 'Hello', source: require('../../../assets/stickers/hello.png') },
  { name: 'Good morning', source: require('../../../assets/stickers/morning.png') },
  { name: 'Here to help', source: require('../../../assets/stickers/support.png') },
  { name: 'One moment', source: require('../../../assets/stickers/wait.png') },
  { name: 'Done', source: require('../../../assets/stickers/done.png') },
  { name: 'Booked', source: require('../../../assets/stickers/booked.png') },
  { name: 'Thank you', source: require('../../../assets/stickers/thanks.png') },
  { name: 'Sorry', source: require('../../../assets/stickers/sorry.png') },
  { name: 'Love it', source: require('../../../assets/stickers/love.png') },
  { name: 'Laughing', source: require('../../../assets/stickers/laugh.png') },
  { name: 'Congratulations', source: require('../../../assets/stickers/party.png') },
  { name: 'Five stars', source: require('../../../assets/stickers/stars.png') },
];
