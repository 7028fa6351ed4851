import { MAX_PAGE_SIZE } from '@short-video/contract/pagination';
import { describe, expect, it } from 'vitest';
import { roundUpPageSize } from './pagination';

describe('roundUpPageSize', () => {
  const limits = Array.from({ length: MAX_PAGE_SIZE }, (_value, index) => index + 1);

  it('never shortens a page', () => {
    expect(limits.filter((limit) => roundUpPageSize(limit) < limit)).toEqual([]);
  });

  it('maps every limit to one of four sizes', () => {
    expect(new Set(limits.map(roundUpPageSize)).size).toBe(4);
  });
});
