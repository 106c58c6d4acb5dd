/**
 * Body proportions. Clothes are drawn once on a template body, centred on x = 0 with the levels
 * below, and are then stretched to each build.
 */
import type { BodyType, Look } from '../../../data/types/look';
import { clampValue } from '../../../lib/math';

const NECK_Y = 80;
const CHEST_Y = 100;
const WAIST_Y = 128;
export const HIP_Y = 150;
const GROUND_Y = 236;

export interface Build {
  age: 'child' | 'young' | 'adult' | 'elder';
  gender: 'female' | 'male' | 'neutral';
  /** Scales of the template's width at the shoulders, the waist and the hips. */
  widths: [shoulder: number, waist: number, hip: number];
  torsoScale: number;
  legScale: number;
  headScale: number;
  /** The distance from the base of the neck up to the centre of the head. */
  headRise: number;
}

const BUILDS: Record<BodyType, Build> = {
  girl: {
    age: 'child',
    gender: 'female',
    widths: [0.7, 0.72, 0.74],
    torsoScale: 0.68,
    legScale: 0.6,
    headScale: 1,
    headRise: 25.5,
  },
  boy: {
    age: 'child',
    gender: 'male',
    widths: [0.75, 0.78, 0.76],
    torsoScale: 0.7,
    legScale: 0.61,
    headScale: 1,
    headRise: 25.5,
  },
  'young-woman': {
    age: 'young',
    gender: 'female',
    widths: [0.85, 0.74, 0.92],
    torsoScale: 0.92,
    legScale: 0.97,
    headScale: 1.04,
    headRise: 28.5,
  },
  'young-man': {
    age: 'young',
    gender: 'male',
    widths: [1, 0.93, 0.93],
    torsoScale: 0.98,
    legScale: 1.02,
    headScale: 1.05,
    headRise: 28.5,
  },
  woman: {
    age: 'adult',
    gender: 'female',
    widths: [0.91, 0.85, 1.04],
    torsoScale: 0.96,
    legScale: 0.93,
    headScale: 1.04,
    headRise: 28,
  },
  man: {
    age: 'adult',
    gender: 'male',
    widths: [1.12, 1.1, 1.06],
    torsoScale: 1.04,
    legScale: 0.98,
    headScale: 1.06,
    headRise: 27.5,
  },
  'older-woman': {
    age: 'elder',
    gender: 'female',
    widths: [0.93, 1.03, 1.07],
    torsoScale: 0.86,
    legScale: 0.8,
    headScale: 1.03,
    headRise: 24.5,
  },
  'older-man': {
    age: 'elder',
    gender: 'male',
    widths: [1.02, 1.08, 1.02],
    torsoScale: 0.95,
    legScale: 0.88,
    headScale: 1.05,
    headRise: 25.8,
  },
};

const ANDROGYNOUS_BUILD: Build = {
  age: 'young',
  gender: 'neutral',
  widths: [0.92, 0.87, 0.93],
  torsoScale: 0.95,
  legScale: 0.98,
  headScale: 1.05,
  headRise: 28.5,
};

export function getBuild(look: Look): Build {
  return look.isAndrogynous ? ANDROGYNOUS_BUILD : BUILDS[look.body];
}

export function isMan({ gender, age }: Build): boolean {
  return gender === 'male' && age !== 'child';
}

/** Returns how far `value` is from `start` to `end`, clamped to 0–1. */
export function getClampedFraction(value: number, start: number, end: number): number {
  return clampValue((value - start) / (end - start), 0, 1);
}

export function getWidthScale({ widths }: Build, templateY: number): number {
  const [shoulder, waist, hip] = widths;
  return (
    shoulder +
    (waist - shoulder) * getClampedFraction(templateY, CHEST_Y, WAIST_Y) +
    (hip - waist) * getClampedFraction(templateY, WAIST_Y, HIP_Y)
  );
}

export function getFigureY(build: Build, templateY: number): number {
  const hipY = GROUND_Y - (GROUND_Y - HIP_Y) * build.legScale;
  return hipY + (templateY - HIP_Y) * (templateY < HIP_Y ? build.torsoScale : build.legScale);
}

export function getHeadY(build: Build): number {
  return getFigureY(build, NECK_Y) - build.headRise;
}
