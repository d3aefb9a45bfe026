import { createRoot } from 'react-dom/client';
import App from './App.jsx';
import { language } from './kit/language.js';

document.documentElement.lang = language;
createRoot(document.getElementById('root')).render(<App />);
