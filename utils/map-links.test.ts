import { buildMapSearchUrl } from './map-links';

describe('buildMapSearchUrl', () => {
  it.each([
    ['라온홀 3층 그랜드볼룸', '라온홀'],
    ['한빛병원 장례식장 지하 1층 2호실', '한빛병원 장례식장'],
    ['Raon Hall, 3rd floor', 'Raon Hall'],
    ['을지로3가역 4번 출구', '을지로3가역 4번 출구'],
    ['Bread & Butter #2', 'Bread & Butter #2'],
  ])('searches for "%s" as "%s"', (place, expectedQuery) => {
    const url = new URL(buildMapSearchUrl('google', place));

    expect(url.searchParams.get('query')).toBe(expectedQuery);
  });
});
