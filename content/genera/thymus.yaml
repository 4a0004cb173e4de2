scientific_name: Thymus
family: Lamiaceae
common_names:
  de: Thymian
  en: Thymes
intro:
  de: >-
    Die duftenden, unten verholzten Zwergpflanzen überziehen magere, sonnige Böden von der Küste
    bis ins Hochgebirge. Die heimischen Sippen sind schwer zu trennen; man achtet auf die Behaarung
    der Blütentriebe und auf kriechende Ausläufer.
  en: >-
    These fragrant dwarf plants, woody below, cover poor, sunny ground from the coast to the high
    mountains. The native forms are hard to separate; look at the hairs on the flowering shoots
    and for creeping runners.
features:
  - organ: leaf
    de: Blätter klein, ganzrandig, drüsig punktiert, aromatisch
    en: Leaves small, entire, gland-dotted, aromatic
  - organ: flower
    de: Kelch zweilippig, im Schlund mit weißem Haarkranz
    en: Calyx two-lipped, with a white ring of hairs in the throat
