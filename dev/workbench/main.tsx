import { addDesktop, useDesktopStore } from '../desktop/desktopStore';
import { renderPage } from '../renderPage';
import { Workbench } from './Workbench';
import './workbench.css';

if (useDesktopStore.getState().desktops.length === 0) void addDesktop();
renderPage(<Workbench />);
