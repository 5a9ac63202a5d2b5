export { GlanceServiceContext } from './hooks/useGlanceService';
export { WidgetSetupScreen } from './screens/WidgetSetupScreen/WidgetSetupScreen';
export { planBitmap, type BitmapPlan } from './services/bitmapPlan';
export {
  createFrame,
  fillTemplate,
  type GlanceFrame,
  type GlanceItem,
} from './services/glanceFrame';
export { startGlanceService, type GlanceService } from './services/glanceService';
