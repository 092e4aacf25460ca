export const readPicked = ({ file }) => file.arrayBuffer();
