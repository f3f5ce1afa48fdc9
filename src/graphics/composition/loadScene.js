export const loadScene = () => null;
