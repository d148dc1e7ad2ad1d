import { selectDefaultCover } from './covers';

jest.mock('@/assets/covers/meetup.webp', () => 'first');
jest.mock('@/assets/covers/meetup-lanterns.webp', () => 'second');

describe('selectDefaultCover', () => {
  it.each([
    ['00', 'first'],
    ['01', 'second'],
    ['fd', 'second'],
  ])('maps an event ID that ends in %s to the %s cover', (lastByte, expectedCover) => {
    const eventId = `3f2b8c1e-5d4a-4e7b-9c6d-1a2b3c4d5e${lastByte}`;

    expect(selectDefaultCover('meetup', eventId)).toBe(expectedCover);
  });

  it('returns the first cover without an event ID', () => {
    expect(selectDefaultCover('meetup')).toBe('first');
  });
});
