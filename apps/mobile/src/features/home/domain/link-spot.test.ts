import { expect, test } from 'vitest';
import { spotInLink } from './link-spot';

test('a link needs a place; its zoom is optional and bounded', () => {
  expect(spotInLink({ lat: '1', lng: ' 2' })).toEqual({
    lat: 1,
    lng: 2,
    zoom: 15,
  });
  expect(spotInLink({ lat: '1', lng: '2', zoom: '99' }).zoom).toBe(20);
  expect(spotInLink({ lat: '', lng: '2' })).toBeUndefined();
  expect(spotInLink({ lat: '91', lng: '2' })).toBeUndefined();
});
