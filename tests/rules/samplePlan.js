import { paste, sampleChart } from './pasted-chart/support';

export const samplePlan = (name) => paste(sampleChart(name));
