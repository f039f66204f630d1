interface SystemPrompt {
  title: string;
  message: string;
  confirmLabel: string;
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  text: string,
  style: string,
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.textContent = text;
  element.style.cssText = style;
  return element;
}

/** Stands in for a prompt of the operating system, and returns whether the user confirmed. */
export function showSystemPrompt({ title, message, confirmLabel }: SystemPrompt): Promise<boolean> {
  const dialog = createElement(
    'dialog',
    '',
    'width:232px;padding:20px;border:0;border-radius:20px;font:15px/1.4 system-ui;text-align:center',
  );
  dialog.setAttribute('aria-label', title);
  const buttons = ['Cancel', confirmLabel].map(label => {
    const button = createElement(
      'button',
      label,
      'width:104px;min-height:44px;margin:0 4px;border:0;border-radius:22px;font:inherit',
    );
    button.addEventListener('click', () => dialog.close(label));
    return button;
  });
  dialog.append(
    createElement('h2', title, 'margin:0;font-size:17px'),
    createElement('p', message, 'margin:8px 0 16px'),
    ...buttons,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === confirmLabel);
    });
  });
}
