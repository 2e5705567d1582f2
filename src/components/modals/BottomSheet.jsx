import DialogPortal from "./DialogPortal.jsx";
import SheetPanel from "./SheetPanel.jsx";

/**
 * A dialog at the bottom edge, named `title` (or `label`). The scrim, a downward drag and Android's back button
 * call `onClose`. `children` scroll and are mounted only while it is open; `footer` is pinned.
 */
export default function BottomSheet({ visible, ...panelProps }) {
    if (!visible) {
        return null;
    }
    return (
        <DialogPortal>
            <SheetPanel {...panelProps} />
        </DialogPortal>
    );
}
