import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from "react";
import { createPortal } from "react-dom";
import { BackHandler } from "react-native";

/** The element that contains the app. Its parent is the phone's screen. */
export const AppElementContext = createContext<HTMLElement | null>(null);

interface SystemDialogProps {
  label: string;
  onCancel: () => void;
  children: ReactNode;
}

/** A dialog that is modal to the app only, so the control panel stays usable. */
export function SystemDialog({
  label,
  onCancel,
  children,
}: SystemDialogProps): ReactNode {
  const appElement = useContext(AppElementContext);
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    dialogRef.current?.show();
    appElement?.toggleAttribute("inert", true);
    return () => {
      appElement?.toggleAttribute("inert", false);
      opener?.focus();
    };
  }, [appElement]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onCancel();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onCancel]);

  const screenElement = appElement?.parentElement;
  return (
    screenElement &&
    createPortal(
      <div
        className="system-dialog-backdrop"
        onClick={(event) => event.target === event.currentTarget && onCancel()}
        onKeyDown={(event) => event.key === "Escape" && onCancel()}
      >
        <dialog ref={dialogRef} aria-label={label}>
          {children}
        </dialog>
      </div>,
      screenElement,
    )
  );
}
