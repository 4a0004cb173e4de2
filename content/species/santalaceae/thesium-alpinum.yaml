id: 741
scientific_name: Thesium alpinum
author: L.
synonyms: []
common_names:
  de: Alpen-Leinblatt
  de_ch: Alpen-Bergflachs
  en: Alpine Bastard-toadflax
levels: [L3]
height_cm: [10, 30]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten winzig, innen weiß, meist vierzipflig, in einseitswendiger Traube
    en: Flowers tiny, white inside, usually four-lobed, in a one-sided raceme
  - organ: flower
    de: Unter jeder Blüte drei schmale Hochblätter
    en: Three narrow bracts beneath each flower
  - organ: leaf
    de: Blätter linealisch, einnervig, gelblich grün
    en: Leaves linear, one-veined, yellowish green
morphology:
  de: >-
    Mehrere kahle, meist unverzweigte Stängel steigen bogig auf und tragen wechselständige, linealische
    Blätter. Die 3–4 mm kleinen Blüten haben eine einfache, außen grüne, innen weiße Hülle mit
    meist vier Zipfeln. Jede sitzt zwischen einem langen und zwei kurzen Hochblättern. Auf dem
    Nüsschen bleibt die röhrige, nur an der Spitze eingerollte Blütenhülle stehen.
  en: >-
    Several hairless, mostly unbranched stems curve upwards, bearing alternate, linear leaves.
    The flowers, 3–4 mm across, have a single perianth, green outside and white inside, usually
    with four lobes. Each sits between one long and two short bracts. The tubular perianth, inrolled
    only at its tip, persists on the nutlet.
facts:
  de: >-
    Der Halbschmarotzer zapft in mageren Bergrasen mit Saugorganen die Wurzeln seiner Nachbarn
    an und betreibt daneben selbst Photosynthese. Mit Lein hat er nur die Blattform gemein; verwandt
    ist er mit der Mistel.
  en: >-
    In poor mountain turf this hemiparasite taps its neighbours' roots with suckers while still
    photosynthesising for itself. It shares only its leaf shape with flax and toadflax; its true
    relative is Mistletoe.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [funnel]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [yellow_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [alpine_grassland, dry_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
