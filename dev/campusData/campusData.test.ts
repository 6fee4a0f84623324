import { X509Certificate } from 'node:crypto';
import { CAMPUS_IDS, campusIdSchema, clockTimeSchema, PERIOD_COUNT } from '@nextbell/contract';
import { campusData as shippedCampusData } from '@nextbell/contract/campus/data';
import { fitnessNorms } from '@nextbell/contract/campus/fitnessNorms';
import { foodPlaceSchema } from '@nextbell/contract/campus/food';
import { gradedOutlets } from '@nextbell/contract/campus/gradedOutlets';
import { campusLayouts } from '@nextbell/contract/campus/layouts';
import { SERVICE_TOPICS } from '@nextbell/contract/campus/places';
import { parseRoom } from '@nextbell/contract/campus/room';
import { roomNames } from '@nextbell/contract/campus/roomList';
import { getDistance, isPointInPolygon } from 'geolib';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { getOutline } from '@/features/map/model/geometry';
import { devCampusData } from '.';

const MAX_FOOD_DISTANCE_METERS = 1500;

const textSchema = z.object({ zh: z.string().min(1), en: z.string().min(1) });
const phoneNumberSchema = z.string().regex(/^(\d{3,4}|0\d[\d-]{8,10})( #\d+)?$/);
const amountSchema = z.int().nonnegative();

const placesSchema = z.object({
  switchboards: z.record(campusIdSchema, phoneNumberSchema),
  offices: z.array(
    z.object({
      name: textSchema,
      campusId: campusIdSchema,
      extension: z
        .string()
        .regex(/^\d+(-\d+)?$/)
        .optional(),
      email: z.email().optional(),
    }),
  ),
  emergencyLines: z.array(z.object({ name: textSchema, phoneNumber: phoneNumberSchema })),
  safetyCenterUrl: z.url(),
  foodPlaces: z.array(foodPlaceSchema),
  wifiNetworks: z.array(
    z
      .object({
        ssid: z.string().min(1).max(32),
        serverName: z.hostname(),
        eapMethod: z.string(),
        innerMethod: z.string(),
      })
      .refine(
        network => network.eapMethod === 'ttls' || network.innerMethod === 'mschapv2',
        'PEAP requires mschapv2',
      ),
  ),
  tuitionRates: z.array(
    z.object({
      name: textSchema,
      tuition: amountSchema,
      fees: amountSchema,
      creditFee: amountSchema,
    }),
  ),
  serviceLinks: z.array(z.object({ title: textSchema, url: z.url() })),
});

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each([
  ['shipped', shippedCampusData],
  ['dev', devCampusData],
])('%s campus data', (_, { campuses, calendar, places }) => {
  test('has well-formed contacts, networks, rates and links', () => {
    expect(placesSchema.safeParse(places).error?.issues).toBeUndefined();
  });

  test('has unique office and food ids', () => {
    const outletIds = Object.values(gradedOutlets).flatMap(outlets => outlets.map(([id]) => id));
    const otherIds = [...places.offices, ...places.foodPlaces].map(({ id }) => id);

    expect(listDuplicates([...outletIds, ...otherIds])).toEqual([]);
  });

  test('puts every office’s room in a known building', () => {
    const unplacedOffices = places.offices.filter(
      ({ room, campusId }) => room && !parseRoom(room, campusId)?.buildingCode,
    );

    expect(unplacedOffices).toEqual([]);
  });

  test('pins a CA certificate for every network', () => {
    const unpinnedNetworks = places.wifiNetworks.filter(
      ({ caCertificate }) => !new X509Certificate(Buffer.from(caCertificate, 'base64')).ca,
    );

    expect(unpinnedNetworks).toEqual([]);
  });

  test('has a link for every service topic', () => {
    expect(new Set(places.serviceLinks.map(({ topic }) => topic))).toEqual(new Set(SERVICE_TOPICS));
  });

  test('lists terms in order without overlap', () => {
    const dates = calendar.terms.flatMap(({ startDate, endDate }) => [startDate, endDate]);

    expect(dates).toEqual(dates.toSorted());
  });

  test.each(CAMPUS_IDS)('has every bell time of campus %s in order', campusId => {
    const times = z
      .array(clockTimeSchema)
      .length(2 * PERIOD_COUNT)
      .parse(campuses[campusId].bellTimes.flat());

    expect(times).toEqual(times.toSorted());
  });

  test.each(CAMPUS_IDS)('puts every building of campus %s inside its footprint', campusId => {
    const layout = campusLayouts[campusId];
    const misplacedBuildings = campuses[campusId].buildings.filter(({ id, position }) => {
      const footprint = layout.buildings.find(building => building.id === id);
      return !footprint || !isPointInPolygon(position, getOutline(layout, footprint));
    });

    expect(misplacedBuildings).toEqual([]);
  });

  test.each(CAMPUS_IDS)('puts the food of campus %s near it', campusId => {
    const positions = [
      ...gradedOutlets[campusId].map(([, , , lat, lng]) => ({ lat, lng })),
      ...places.foodPlaces
        .filter(place => place.campusId === campusId)
        .flatMap(place => place.position ?? []),
    ];
    const distances = positions.map(position => getDistance(position, campuses[campusId].position));

    expect(Math.max(...distances)).toBeLessThan(MAX_FOOD_DISTANCE_METERS);
  });
});

test('shipped data has no fictional value', () => {
  expect(JSON.stringify(shippedCampusData)).not.toMatch(/example|範例|127\.0\.0\.1/i);
});

test('dev data links only to loopback', () => {
  const origins = JSON.stringify(devCampusData.places).match(/https?:\/\/[^:/"]+/g);

  expect(new Set(origins)).toEqual(new Set(['http://127.0.0.1']));
});

test.each(CAMPUS_IDS)('every listed room of campus %s is in a known building', campusId => {
  const names = roomNames[campusId].trim().split(/\s+/);

  expect(names.filter(name => !parseRoom(name, campusId)?.buildingCode)).toEqual([]);
});

test('each fitness band is harder to enter than the previous one', () => {
  for (const [fitnessTest, thresholdsByAge] of Object.values(fitnessNorms).flatMap(
    Object.entries,
  )) {
    for (const thresholds of Object.values(thresholdsByAge)) {
      const ascending = [...new Set(thresholds)].toSorted((first, second) => first - second);

      expect(thresholds).toEqual(fitnessTest === 'run' ? ascending.toReversed() : ascending);
    }
  }
});
