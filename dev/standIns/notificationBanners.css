.banner-stack {
  position: fixed;
  top: 8px;
  left: 50%;
  z-index: 10000;
  display: grid;
  gap: 8px;
  width: min(374px, 100vw - 16px);
  translate: -50%;
  color-scheme: light dark;
  pointer-events: none;
}

.banner {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 44px;
  overflow: hidden;
  border-radius: 22px;
  background: light-dark(#f7f9fb, #36424d);
  box-shadow: 0 8px 28px rgb(12 22 32 / 35%);
  color: light-dark(#15283a, #f2f6f9);
  font:
    14px/1.35 system-ui,
    sans-serif;
  pointer-events: auto;
  animation: banner-lifetime 8s ease both;
}

.banner button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  outline-offset: -4px;
  cursor: pointer;
}

.banner button:active {
  background: rgb(127 144 158 / 20%);
}

.banner-content {
  display: grid;
  grid-template-columns: 38px minmax(0, 1fr);
  column-gap: 12px;
  padding: 14px 0 14px 14px;
  text-align: left;
  overflow-wrap: anywhere;
}

.banner-icon {
  display: grid;
  grid-row: span 2;
  place-items: center;
  align-self: center;
  height: 38px;
  border-radius: 9px;
  background: #cfe6f0;
}

.banner-icon::before {
  content: "";
  width: 17px;
  height: 17px;
  margin-top: 4px;
  border-radius: 0 50% 50%;
  background: #3d9bf0;
  rotate: 45deg;
}

.banner-title {
  font-size: 15px;
  font-weight: 600;
}

.banner-body {
  color: light-dark(#475b6b, #d5dee5);
}

.banner .banner-close {
  font-size: 22px;
}

.banner-actions {
  display: flex;
  grid-column: span 2;
}

.banner .banner-action {
  flex: 1;
  height: 44px;
  border-top: 1px solid rgb(127 144 158 / 35%);
  color: light-dark(#0a5cb8, #a5ceff);
  font-weight: 600;
}

@keyframes banner-lifetime {
  0%,
  100% {
    opacity: 0;
    translate: 0 -24px;
  }
  3%,
  97% {
    opacity: 1;
    translate: 0;
  }
}
