import { useEffect, useState } from 'react';

import { ANIMATION_DURATION_MS } from '../../theme/motion.js';
import { Overlay } from './Overlay.jsx';
import { SheetPanel } from './SheetPanel.jsx';

/**
 * A bottom sheet that is open while it has children. It fits its content and scrolls, unless
 * `isTall` gives it a fixed height for a list of its own.
 */
export function Sheet({ label, isTall = false, onClose, children }) {
  const isOpen = Boolean(children);
  // The last children stay mounted during the closing animation.
  const [content, setContent] = useState(null);
  if (isOpen && children !== content) setContent(children);

  // Each opening gets a new key, so it starts with fresh state even during that animation.
  const [opening, setOpening] = useState({ isOpen, key: 0 });
  if (isOpen !== opening.isOpen) setOpening({ isOpen, key: opening.key + Number(isOpen) });

  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => setContent(null), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!content) return null;
  return (
    <Overlay key={opening.key} label={label} isOpen={isOpen} onClose={onClose}>
      <SheetPanel isOpen={isOpen} isTall={isTall} onClose={onClose}>
        {content}
      </SheetPanel>
    </Overlay>
  );
}
