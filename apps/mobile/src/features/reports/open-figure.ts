import { figureToParams, type FigureFilter } from '@dealbook/book/reports/figure-filter';
import { router } from 'expo-router';

export function openFigure(filter: FigureFilter): void {
  router.push({ pathname: '/reports/deals', params: figureToParams(filter) });
}
