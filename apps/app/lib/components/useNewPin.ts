import { useState } from "react";

/** The two entries that choose a PIN. */
export function useNewPin(onChosen: (pin: string) => Promise<void> | void) {
  const [first, setFirst] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function take(pin: string): Promise<void> {
    setHasMismatch(first !== null && first !== pin);
    if (first === pin) await onChosen(pin);
    setFirst(first === null ? pin : null);
  }

  return {
    isRepeat: first !== null,
    mismatch: hasMismatch ? "The PINs didn't match. Choose one again." : null,
    take,
  };
}
