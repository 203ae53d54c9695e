// Draws assets/icon.svg at the sizes that iOS and Android 7 need. Later Androids use the vectors in res/drawable.
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import launchOptions from './chromium.cjs';

const ANDROID_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const icons = [
  {
    path: 'ios/MonthlyGoalPlanner/Images.xcassets/AppIcon.appiconset/icon.png',
    size: 1024,
    radius: 0,
  },
  ...Object.entries(ANDROID_SIZES).map(([density, size]) => ({
    path: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    size,
    radius: 20,
  })),
];

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
for (const {path, size, radius} of icons) {
  const page = await browser.newPage({viewport: {width: size, height: size}});
  await page.setContent(
    `<style>body{margin:0}svg{display:block;border-radius:${radius}%}</style>${svg}`,
  );
  await page.screenshot({path, omitBackground: radius > 0});
}
await browser.close();
