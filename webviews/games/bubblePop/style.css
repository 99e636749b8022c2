.target {
  display: flex;
  gap: 0.3rem;
  align-items: center;
  height: 2.75rem;
  padding: 0 0.6rem;
  background: var(--secondary);
  box-shadow: 0 4px 0 var(--secondary-edge);
  color: var(--white);
  animation: pop-in 0.4s var(--spring);
}

.target img {
  width: 2.4rem;
  height: 2.4rem;
  padding: 0.15rem;
  border-radius: 0.75rem;
  background: var(--white);
}

.bubble {
  --size: 22;
}

.bubble-body {
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  border: 2px solid #fffd;
  border-radius: 50%;
  background:
    radial-gradient(13% 9% at 29% 17%, #fff 90%, #0000),
    radial-gradient(closest-side, #fffe, #fffa 55%, #fff6 82%, #fffc);
}

.bubble-body img {
  width: 68%;
}
