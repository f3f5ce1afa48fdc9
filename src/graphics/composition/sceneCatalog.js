// Only the app imports this module: Node cannot load the preview images.
export { SCENES } from '../../../assets/scenes/catalog';
