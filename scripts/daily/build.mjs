// npm run build:daily -- [PART...]: writes the parts from which Today's page is composed to assets/daily.
import { writeFileSync } from 'node:fs';
import { FRIEZES } from './friezes.mjs';
import { MOTIFS } from './motifs/index.mjs';
import { packFrieze } from './packFrieze.mjs';
import { packMotif } from './packMotif.mjs';
import { packPanel } from './packPanel.mjs';
import { listSurrounds } from './panels/surrounds.mjs';
import { listTilings } from './panels/tilings.mjs';
import { listWreaths } from './panels/wreaths.mjs';

function packPanels(listPanels) {
    const packLevel = (isIntricate) => listPanels(isIntricate).map((createPanel) => packPanel(createPanel()));
    return { simple: packLevel(false), intricate: packLevel(true) };
}

const BUILDERS = {
    motifs: () => Object.fromEntries(Object.keys(MOTIFS).map((name) => [name, packMotif(name)])),
    friezes: () => FRIEZES.map(packFrieze).sort((first, second) => second.gaps[0][1] - first.gaps[0][1]),
    surrounds: () => packPanels(listSurrounds),
    tilings: () => packPanels(listTilings),
    wreaths: () => packPanels(listWreaths),
};
const requestedNames = process.argv.slice(2);

for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(BUILDERS)) {
    console.log(`Drawing ${name}`);
    writeFileSync(`assets/daily/${name}.json`, JSON.stringify(BUILDERS[name]()));
}
