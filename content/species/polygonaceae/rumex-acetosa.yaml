id: 630
scientific_name: Rumex acetosa
author: L.
synonyms: []
common_names:
  de: Wiesen-Sauerampfer
  de_ch: Wiesen-Sauerampfer
  en: Common Sorrel
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Junge Blätter werden mit denen des giftigen Aronstabs verwechselt; die Pflanze selbst ist
    reich an Oxalsäure.
  en: >-
    Young leaves get confused with those of the poisonous Lords-and-Ladies; the plant itself is
    rich in oxalic acid.
key_features:
  - organ: leaf
    de: Blätter pfeilförmig mit abwärts gerichteten Ecken, obere umfassend
    en: Leaves arrow-shaped with downward lobes, the upper clasping
  - organ: flower
    de: Blüten rötlich, in schlanker, blattloser Rispe
    en: Flowers reddish, in a slender, leafless panicle
morphology:
  de: >-
    Die etwas dicklichen Grundblätter sind lang gestielt, länglich und pfeilförmig, mit spitzen,
    abwärts weisenden Ecken. Die oberen Blätter umfassen den gerieften Stängel; ihre Scheiden
    sind fransig zerschlitzt. Männliche und weibliche Blüten stehen auf getrennten Pflanzen in
    schmalen, rot überlaufenen Rispen. Die rundlichen Fruchtklappen tragen eine kleine, herabgebogene
    Schwiele.
  en: >-
    The rather thick basal leaves are long-stalked, oblong and arrow-shaped, with sharp lobes
    pointing downwards. The upper leaves clasp the grooved stem, and their sheaths are fringed.
    Male and female flowers grow on separate plants in narrow, red-tinged panicles. The rounded
    fruit valves bear a small, down-turned wart.
facts:
  de: >-
    Im Mai überzieht der Windblütler Fettwiesen mit einem rostroten Schimmer. Acetum heißt Essig
    und verweist auf den sauren Zellsaft. Mehrere Feuerfalter legen ihre Eier an die Blätter.
  en: >-
    In May this wind-pollinated plant lends fertile meadows a rusty red sheen. Acetum means vinegar
    and refers to the acid sap. Several copper butterflies lay their eggs on the leaves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [dioecious]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [arrow]
  leaf_division: [simple]
  foliage_type: [arrow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [sheath]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [wing]
  habitat: [meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
