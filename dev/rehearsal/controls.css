button,
select {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button,
.position,
.signed-in,
.segments label {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 36px;
  padding: 0 12px;
  border-radius: 8px;
  background: var(--subtle);
  font-weight: 600;
  white-space: nowrap;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
:focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--content);
  outline-offset: 2px;
}
button.primary,
.segments label:has(:checked) {
  background: var(--primary);
  color: var(--onPrimary);
}
.signed-in {
  background: var(--successSurface);
  color: var(--successContent);
}

.position {
  flex: 1;
  min-width: 0;
}
.position select {
  flex: 1;
  min-width: 0;
  height: 100%;
  background: inherit;
}

.switch-track {
  display: flex;
  width: 40px;
  padding: 2px;
  border-radius: 12px;
  background: var(--control);
  color: var(--control);
}
.switch-track svg {
  width: 20px;
  height: 20px;
  padding: 3px;
  border-radius: 50%;
  overflow: visible;
  background: var(--onSuccess);
}
[aria-checked='true'] .switch-track {
  justify-content: end;
  background: var(--success);
  color: var(--success);
}

.segments {
  display: flex;
  border-radius: 8px;
  background: var(--subtle);
}
.segments label {
  position: relative;
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
