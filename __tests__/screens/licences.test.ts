import { readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { paragraphs, works } from '../../src/assets/licences.json';

test.each(Object.keys(dependencies))('%s is listed with its own licence (if not: npm run licences)', name => {
    const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    const work = works.find(each => each.name === name);
    expect(work?.licence).toBe(license);
    expect(work.text.map(index => paragraphs[index]).join()).toMatch(/copyright/i);
});
