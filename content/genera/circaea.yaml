scientific_name: Circaea
family: Onagraceae
common_names:
  de: Hexenkraut
  en: Enchanter's-nightshades
intro:
  de: >-
    Die zarten Schattenstauden feuchter Wälder sind bei uns mit zwei Arten und deren unfruchtbarem
    Bastard vertreten. Ihre durchgehend zweizähligen Blüten sind in der heimischen Flora eine
    große Ausnahme.
  en: >-
    These delicate shade perennials of damp woods are represented here by two species and their
    sterile hybrid. Their flowers, with parts in twos throughout, are a great exception in the
    native flora.
features:
  - organ: flower
    de: Je zwei Kelch-, Kron- und Staubblätter
    en: Two sepals, two petals and two stamens
  - organ: fruit
    de: Geschlossene Frucht mit Hakenborsten
    en: Closed fruit with hooked bristles
