// A phone's screen keeps its size beneath another, so its list has no need to rest.
export { Fragment as Resting } from 'react';
