import { expect, type Locator } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Simulator } from './simulator';

/** A strip across the screen, as shares of its height from the top. */
type Strip = [from: number, to: number];

function extremes(overWhite: Buffer, overBlack: (green: number) => number) {
    const alphas = new Set<number>();
    for (let green = 1; green < overWhite.length; green += 4) {
        alphas.add(1 - (overWhite[green]! - overBlack(green)) / 255);
    }
    return { least: Math.min(...alphas), most: Math.max(...alphas) };
}

/**
 * The least and the most cover in a strip of the screen, read from screenshots. The app beneath is painted white for
 * one and black for the other: what is left of that difference is what the cover lets through, whatever its colour.
 * A lowered backlight does not count.
 */
export async function measureAlpha({ page, screen }: Simulator, [from, to]: Strip = [0.2, 0.35]) {
    const { x, y, width, height } = (await screen.boundingBox())!;
    const clip = { x: x + width * 0.2, y: y + height * from, width: width * 0.6, height: height * (to - from) };
    const over = async (filter: string) =>
        PNG.sync.read(
            await page.screenshot({
                clip,
                animations: 'disabled',
                style: `.screen { filter: none !important } .apps { filter: ${filter} }`,
            }),
        ).data;
    const white = await over('brightness(0) invert(1)');
    const black = await over('brightness(0)');
    return extremes(white, green => black[green]!);
}

/** The same for a preview's white paper, with any real cover on top: near its right edge, `down` dp from its top. */
export async function measurePreview(stage: Locator, down = 3) {
    const { x, y, width } = (await stage.boundingBox())!;
    const clip = { x: x + width - 70, y: y + down, width: 50, height: 2 };
    return extremes(PNG.sync.read(await stage.page().screenshot({ clip, animations: 'disabled' })).data, () => 0);
}

/** Each screenshot rounds to one of 255 levels, so a reading can be two levels out. */
const near = (alpha: number) => expect.closeTo(alpha, -Math.log10(2 * (2 / 255)));

export const ranging = (least: number, most: number) => ({ least: near(least), most: near(most) });
export const evenly = (alpha: number) => ranging(alpha, alpha);
