import type { Size } from '../../../src/core/platform/MediaProcessor';

interface Landscape {
  /** From the zenith to the horizon. */
  skyColors: [string, string, string];
  sunColor: string;
  /** The center of the sun, as fractions of the width and height. */
  sunPosition: [number, number];
  /** From the farthest ridge to the nearest. */
  ridgeColors: [string, string, string];
  starCount: number;
}

const LANDSCAPES = {
  dusk: {
    skyColors: ['#5C6BA8', '#C598A0', '#FBB583'],
    sunColor: '#FFE2AE',
    sunPosition: [0.62, 0.5],
    ridgeColors: ['#705C88', '#453A62', '#262338'],
    starCount: 0,
  },
  morning: {
    skyColors: ['#7DB1CB', '#B5D5D8', '#EAF0DC'],
    sunColor: '#FFF8DC',
    sunPosition: [0.6, 0.46],
    ridgeColors: ['#80A68E', '#4F7C69', '#2C4C45'],
    starCount: 0,
  },
  desert: {
    skyColors: ['#E98F62', '#F6BE85', '#FDE7B8'],
    sunColor: '#FFF9E6',
    sunPosition: [0.4, 0.42],
    ridgeColors: ['#D9814F', '#B0532F', '#6F2E1E'],
    starCount: 0,
  },
  night: {
    skyColors: ['#0E0C24', '#2B2560', '#6A4C7C'],
    sunColor: '#F2ECE3',
    sunPosition: [0.64, 0.3],
    ridgeColors: ['#3A3168', '#231E48', '#110F26'],
    starCount: 70,
  },
  winter: {
    skyColors: ['#8EA4CC', '#D3CFE3', '#FBE3D5'],
    sunColor: '#FFFDF6',
    sunPosition: [0.42, 0.48],
    ridgeColors: ['#A9B4D4', '#D5DCEE', '#F7F6FB'],
    starCount: 0,
  },
  coast: {
    skyColors: ['#3F86A8', '#9CC7C9', '#FBD9A6'],
    sunColor: '#FFF1CF',
    sunPosition: [0.48, 0.5],
    ridgeColors: ['#4E97A3', '#2A6C82', '#17435A'],
    starCount: 0,
  },
} satisfies Record<string, Landscape>;

export type LandscapeName = keyof typeof LANDSCAPES;

export const LANDSCAPE_NAMES = Object.keys(LANDSCAPES) as LandscapeName[];

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

const RIDGE_SEGMENT_COUNT = 96;

function drawSky(context: Context, { width, height }: Size, landscape: Landscape): void {
  const gradient = context.createLinearGradient(0, 0, 0, height * 0.68);
  landscape.skyColors.forEach((color, index) => gradient.addColorStop(index / 2, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);

  for (let index = 1; index <= landscape.starCount; index++) {
    const x = Math.abs(Math.sin(index * 12.9898) * 437.585) % 1;
    const y = Math.abs(Math.sin(index * 78.233) * 251.317) % 1;
    context.fillStyle = `rgb(255 255 255 / ${0.85 - y * 0.7})`;
    context.beginPath();
    context.arc(x * width, y * height * 0.55, (height / 900) * (1 + (index % 3) / 2), 0, 7);
    context.fill();
  }
}

function drawSun(context: Context, size: Size, landscape: Landscape, timeSec: number): void {
  const radius = Math.min(size.width, size.height) * 0.095;
  const x = landscape.sunPosition[0] * size.width;
  const y = landscape.sunPosition[1] * size.height - Math.sin(timeSec / 3) * radius * 0.6;
  const glow = context.createRadialGradient(x, y, radius, x, y, radius * 4.5);
  glow.addColorStop(0, `${landscape.sunColor}55`);
  glow.addColorStop(1, `${landscape.sunColor}00`);
  context.fillStyle = glow;
  context.fillRect(0, 0, size.width, size.height);
  context.fillStyle = landscape.sunColor;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawRidges(context: Context, size: Size, landscape: Landscape, timeSec: number): void {
  const shortSide = Math.min(size.width, size.height);
  landscape.ridgeColors.forEach((color, ridgeIndex) => {
    const baseline = size.height * 0.58 + shortSide * 0.125 * ridgeIndex;
    // Nearer ridges move faster, which reads as a slow pan.
    const phase =
      landscape.sunPosition[0] * 5.5 + ridgeIndex * 2.3 + timeSec * 0.12 * (ridgeIndex + 1);
    context.fillStyle = color;
    context.beginPath();
    context.moveTo(0, size.height);
    for (let segment = 0; segment <= RIDGE_SEGMENT_COUNT; segment++) {
      const x = (segment / RIDGE_SEGMENT_COUNT) * size.width;
      const angle = (x / shortSide) * (5.2 - ridgeIndex * 0.7) + phase;
      const offset = Math.sin(angle) * 0.05 + Math.sin(angle * 1.9 + 1) * 0.016;
      context.lineTo(x, baseline + offset * shortSide);
    }
    context.lineTo(size.width, size.height);
    context.fill();
  });
}

/** Fills `size` with a picture that depends only on the arguments; `timeSec` animates it. */
export function drawLandscape(
  context: Context,
  size: Size,
  name: LandscapeName,
  timeSec = 0,
): void {
  drawSky(context, size, LANDSCAPES[name]);
  drawSun(context, size, LANDSCAPES[name], timeSec);
  drawRidges(context, size, LANDSCAPES[name], timeSec);
}
