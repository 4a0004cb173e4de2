scientific_name: Centaurium
family: Gentianaceae
common_names:
  de: Tausendgüldenkräuter
  en: Centauries
intro:
  de: >-
    Die kurzlebigen, kahlen und bitteren Kräuter brauchen offene, sonnige Bodenstellen; alle heimischen
    Arten sind in Deutschland geschützt. Trotz des ähnlichen Namens haben sie nichts mit den Flockenblumen
    der Gattung Centaurea zu tun.
  en: >-
    These short-lived, hairless, bitter herbs need open, sunny patches of soil; all the native
    species are protected in Germany. Despite the similar name, they have nothing to do with the
    knapweeds of the genus Centaurea.
features:
  - organ: flower
    de: Blüten rosa, stieltellerförmig, in gabeligen Trugdolden
    en: Flowers pink, salver-shaped, in forked cymes
  - organ: flower
    de: Griffel fadenförmig; Staubbeutel zuletzt schraubig gedreht
    en: Style thread-like; anthers finally twisted into spirals
